import { MAX_BLOCKS } from '../../constants/limits';
import type {
  Block,
  BlockSettings,
  ConnectionSettings,
  Connection,
  ConnectionContents,
  NewBlock,
  RegisterSettings,
  UnitSettings,
} from '../../types/model';
import { copyName } from './names';
import { newId } from './newId';
import { blocksOfUnit, withUnitMoved, withUnitSettings } from './units';

export type ConnectionEdit = (connection: Connection) => Connection;

export const TOO_MANY_BLOCKS = `A connection holds at most ${MAX_BLOCKS} blocks`;
const DEFAULT_POLL_MS = 1000;

export function newConnection(
  settings: ConnectionSettings,
  createdAt: number,
  { blocks, pollMs = DEFAULT_POLL_MS, units = {} }: ConnectionContents = { blocks: [] },
): Connection {
  return addBlocks(blocks)({ ...settings, id: newId(), pollMs, createdAt, blocks: [], units });
}

export function copyOf(connection: Connection, createdAt: number): Connection {
  const blocks = connection.blocks.map((block) => ({ ...block, id: newId() }));
  return { ...connection, id: newId(), name: copyName(connection.name), createdAt, blocks };
}

export function blocksOnDefaultUnit(connection: Connection): Block[] {
  return blocksOfUnit(connection, connection.defaultUnit);
}

export function changeSettings(settings: ConnectionSettings, moveBlocks: boolean): ConnectionEdit {
  return (connection) => ({
    ...(moveBlocks ? withUnitMoved(connection, connection.defaultUnit, settings.defaultUnit) : connection),
    ...settings,
  });
}

export function changeUnit(unitId: number, changes: Partial<UnitSettings>): ConnectionEdit {
  return (connection) => withUnitSettings(connection, unitId, changes);
}

export function changeInterval(pollMs: number): ConnectionEdit {
  return (connection) => ({ ...connection, pollMs });
}

export function addBlocks(added: NewBlock[]): ConnectionEdit {
  return (connection) => {
    if (connection.blocks.length + added.length > MAX_BLOCKS) throw new Error(TOO_MANY_BLOCKS);
    return {
      ...connection,
      blocks: [...connection.blocks, ...added.map((block) => ({ ...block, id: newId() }))],
    };
  };
}

export function addBlock(settings: BlockSettings): ConnectionEdit {
  return addBlocks([{ ...settings, registers: {} }]);
}

/** The copy follows its original. */
export function duplicateBlock(original: Block): ConnectionEdit {
  return (connection) => {
    const copy = addBlocks([original])(connection).blocks.slice(-1);
    const blocks = connection.blocks.flatMap((block) =>
      block.id === original.id ? [block, ...copy] : block,
    );
    return { ...connection, blocks };
  };
}

function editBlock(blockId: string, edit: (block: Block) => Block): ConnectionEdit {
  return (connection) => ({
    ...connection,
    blocks: connection.blocks.map((block) => (block.id === blockId ? edit(block) : block)),
  });
}

/** The addresses whose alias, unit, mode or formula a new range would lose. */
export function droppedAddresses(block: Block, { startAddress, quantity }: BlockSettings): number[] {
  return Object.keys(block.registers)
    .map(Number)
    .filter((address) => address < startAddress || address >= startAddress + quantity);
}

export function withSettings(block: Block, settings: BlockSettings): Block {
  const registers = { ...block.registers };
  for (const address of droppedAddresses(block, settings)) delete registers[address];
  return { ...block, ...settings, registers };
}

export function changeBlock(blockId: string, settings: BlockSettings): ConnectionEdit {
  return editBlock(blockId, (block) => withSettings(block, settings));
}

/** Keeps the block's place in the order, and none of its registers' settings. */
export function replaceBlock(blockId: string, settings: BlockSettings): ConnectionEdit {
  return editBlock(blockId, ({ id }) => ({ ...settings, id, registers: {} }));
}

/** A negative number of places moves it up. */
export function moveBlock(blockId: string, places: number): ConnectionEdit {
  return (connection) => {
    const from = connection.blocks.findIndex(({ id }) => id === blockId);
    const blocks = [...connection.blocks];
    if (from >= 0 && blocks[from + places]) blocks.splice(from + places, 0, ...blocks.splice(from, 1));
    return { ...connection, blocks };
  };
}

export function removeBlock(blockId: string): ConnectionEdit {
  return (connection) => ({ ...connection, blocks: connection.blocks.filter(({ id }) => id !== blockId) });
}

export function withRegister(block: Block, address: number, settings: RegisterSettings): Block {
  const registers = { ...block.registers, [address]: settings };
  if (Object.values(settings).every((setting) => (setting ?? '') === '')) delete registers[address];
  return { ...block, registers };
}

export function changeRegister(blockId: string, address: number, settings: RegisterSettings): ConnectionEdit {
  return editBlock(blockId, (block) => withRegister(block, address, settings));
}
