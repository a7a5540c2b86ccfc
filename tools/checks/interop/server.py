"""A pymodbus server with the same tables as server.c: `server.py PORT`."""
import sys

from pymodbus.datastore import ModbusSequentialDataBlock, ModbusServerContext, ModbusSlaveContext
from pymodbus.device import ModbusDeviceIdentification
from pymodbus.server import StartTcpServer


def table(value_at):
    return ModbusSequentialDataBlock(0, [value_at(address) for address in range(10000)])


device = ModbusSlaveContext(
    co=table(lambda _: False),
    di=table(lambda address: address % 3 == 0),
    hr=table(lambda _: 0),
    ir=table(lambda address: address * 7 % 65536),
    zero_mode=True,
)
StartTcpServer(
    context=ModbusServerContext(slaves=device, single=True),
    # Too long for one reply.
    identity=ModbusDeviceIdentification({0: "V" * 100, 1: "P" * 100, 2: "R" * 45, 5: "Model 5"}),
    address=("127.0.0.1", int(sys.argv[1])),
)
