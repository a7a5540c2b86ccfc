import { MAX_BLOCKS } from '../../constants/limits';
import type { Block, BlockSettings, ConnectionSettings, Device, RegisterSettings } from '../../types/model';
import { sameTarget } from '../../values/input/describeTarget';
import { parseLabel } from '../../values/input/typedText';
import { newId } from '../newId';

export type DeviceEdit = (device: Device) => Device;

export const TOO_MANY_BLOCKS = `A connection holds at most ${MAX_BLOCKS} blocks`;
const DEFAULT_POLL_MS = 1000;

export function newDevice(settings: ConnectionSettings, createdAt: number): Device {
  return { ...settings, id: newId(), pollMs: DEFAULT_POLL_MS, createdAt, lastStatus: 'never', blocks: [] };
}

export function copyOf(device: Device, createdAt: number): Device {
  const name = parseLabel(`${device.name} copy`);
  const blocks = device.blocks.map((block) => ({ ...block, id: newId() }));
  return {
    ...device,
    id: newId(),
    name: name.ok ? name.value : device.name,
    createdAt,
    lastStatus: 'never',
    blocks,
  };
}

export function blocksOnDefaultUnit(device: Device): Block[] {
  return device.blocks.filter((block) => block.unitId === device.defaultUnit);
}

export function changeSettings(settings: ConnectionSettings, moveBlocks: boolean): DeviceEdit {
  return (device) => {
    const moved = moveBlocks ? blocksOnDefaultUnit(device) : [];
    return {
      ...device,
      ...settings,
      lastStatus: sameTarget(settings.target, device.target) ? device.lastStatus : 'never',
      blocks: device.blocks.map((block) =>
        moved.includes(block) ? { ...block, unitId: settings.defaultUnit } : block,
      ),
    };
  };
}

export function changeInterval(pollMs: number): DeviceEdit {
  return (device) => ({ ...device, pollMs });
}

export function addBlock(settings: BlockSettings): DeviceEdit {
  return (device) => {
    if (device.blocks.length >= MAX_BLOCKS) throw new Error(TOO_MANY_BLOCKS);
    return { ...device, blocks: [...device.blocks, { ...settings, id: newId(), registers: {} }] };
  };
}

function editBlock(blockId: string, edit: (block: Block) => Block): DeviceEdit {
  return (device) => ({
    ...device,
    blocks: device.blocks.map((block) => (block.id === blockId ? edit(block) : block)),
  });
}

/** The addresses whose alias, unit, mode or formula a new range would lose. */
export function droppedAddresses(block: Block, { startAddress, quantity }: BlockSettings): number[] {
  return Object.keys(block.registers)
    .map(Number)
    .filter((address) => address < startAddress || address >= startAddress + quantity);
}

export function changeBlock(blockId: string, settings: BlockSettings): DeviceEdit {
  return editBlock(blockId, (block) => {
    const registers = { ...block.registers };
    for (const address of droppedAddresses(block, settings)) delete registers[address];
    return { ...block, ...settings, registers };
  });
}

export function moveBlock(blockId: string, step: 1 | -1): DeviceEdit {
  return (device) => {
    const from = device.blocks.findIndex(({ id }) => id === blockId);
    const blocks = [...device.blocks];
    if (from >= 0 && blocks[from + step])
      [blocks[from], blocks[from + step]] = [blocks[from + step], blocks[from]];
    return { ...device, blocks };
  };
}

export function removeBlock(blockId: string): DeviceEdit {
  return (device) => ({ ...device, blocks: device.blocks.filter(({ id }) => id !== blockId) });
}

export function changeRegister(blockId: string, address: number, settings: RegisterSettings): DeviceEdit {
  return editBlock(blockId, (block) => {
    const registers = { ...block.registers, [address]: settings };
    if (!Object.values(settings).some(Boolean)) delete registers[address];
    return { ...block, registers };
  });
}
