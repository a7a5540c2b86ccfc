export const ROLE_LABELS = {
  address: 'Address',
  name: 'Name',
  table: 'Table',
  type: 'Type',
  scale: 'Scale',
  unit: 'Unit',
  sign: 'Signed',
  divisor: 'Divisor',
  offset: 'Offset',
  formula: 'Formula',
  decimals: 'Decimals',
  length: 'Length',
  end: 'Last address',
  bit: 'Bit',
  order: 'Byte order',
  values: 'Named values',
  notes: 'Description',
  unitId: 'Unit ID',
  access: 'Access',
};

export type Role = keyof typeof ROLE_LABELS;
export const ROLES = Object.keys(ROLE_LABELS) as Role[];

/** Each role's column, counted from 0. */
export type Roles = Partial<Record<Role, number>>;
