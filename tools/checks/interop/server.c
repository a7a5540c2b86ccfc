/* A libmodbus server for one client at a time: `server tcp PORT` or `server rtu TERMINAL`. */
#include <errno.h>
#include <modbus.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { ADDRESSES = 10000 };

/* On a serial line, libmodbus reads a function code that it lacks as a damaged frame. */
static int was_garbled(void) { return errno == ETIMEDOUT || errno >= MODBUS_ENOBASE; }

int main(int argc, char **argv) {
  if (argc != 3) return 2;
  int tcp = strcmp(argv[1], "tcp") == 0;
  modbus_t *link = tcp ? modbus_new_tcp("127.0.0.1", atoi(argv[2])) : modbus_new_rtu(argv[2], 115200, 'N', 8, 1);
  modbus_mapping_t *map = modbus_mapping_new(ADDRESSES, ADDRESSES, ADDRESSES, ADDRESSES);
  for (int i = 0; i < ADDRESSES; i++) {
    map->tab_input_bits[i] = i % 3 == 0;
    map->tab_input_registers[i] = i * 7;
  }
  if (!tcp) modbus_set_slave(link, 1);
  int listener = tcp ? modbus_tcp_listen(link, 8) : modbus_connect(link);
  if (listener < 0) return 1;
  puts("ready");
  fflush(stdout);

  uint8_t request[MODBUS_TCP_MAX_ADU_LENGTH];
  do {
    if (tcp) modbus_tcp_accept(link, &listener);
    for (int size; (size = modbus_receive(link, request)) >= 0 || (!tcp && was_garbled());) {
      if (size > 0) modbus_reply(link, request, size, map);
    }
    modbus_close(link);
  } while (tcp);
  return 0;
}
