import { squeezed } from '../spellings/cellText';
import type { Role } from './roles';

/** How sure a heading makes a role. `other` is a known column that the app has no use for. */
export type Hints = Partial<Record<Role | 'other', number>>;

export const SURE = 3;
const LIKELY = 2;
export const POSSIBLE = 1;

const LONGEST_HEADING = 60;
const ADDRESS = 'addr|adres|direccion|indirizzo|endereco|адрес|地址';

/** Headings without case, spaces or accents. The first match counts, so "Register type" is no address. */
const HEADINGS: [spelling: string, hints: Hints][] = [
  ['slave(?!.*reg)|^unitid|^(device|station)(id|addr)', { unitId: SURE }],
  [
    '^ipaddr|(hi|lo|high|low)byte|(addr|address|hex)(hi|lo|high|low)$|bacnet|details|default|initial|^(min|max)|interval|version',
    { other: SURE },
  ],
  ['^(access(type|mode)?|rw|readwrite|zugriff(sart)?)$', { access: SURE }],
  ['^(access|rw|read(write|only)|writ|zugriff|step|group|category|page)|path', { other: SURE }],
  [`(end|last|stop)(${ADDRESS}|reg)|(addr|address|register)end`, { end: SURE }],
  ['endian|(byte|word)(order|swap)|^swap|reihenfolge', { order: SURE }],
  ['^(start)?bit(no|nr|num|number|index|pos|position|offset)?$', { bit: SURE }],
  ['^((is)?(un)?signed)+$|^(sign|signedness|vorzeichen)$', { sign: SURE, type: POSSIBLE }],
  ['divis|divide|teiler', { divisor: SURE }],
  [
    'scal|fa[ck]tor|multipl|skalier|facteur|echelle|fattore|coeff|^(gain|sf$)|множит|系数|倍率|比例|增益',
    { scale: SURE },
  ],
  ['formula|formel|transform(?!er|at[eo])|conversion', { scale: LIKELY, formula: SURE }],
  ['resolution|auflosung|精度|分辨率', { scale: LIKELY }],
  ['decimals|decimalp|nachkomma|dezimalstellen|^precision|小数', { decimals: SURE }],
  ['^(modbus|read)?(fun[ck]tions?codes?|fc|fncode|table|tabelle)|功能码|寄存器类型', { table: SURE }],
  ['^(modbus)?(reg|register|object|memory|modbus)(typ|art|kind|table|area)', { table: SURE, type: POSSIBLE }],
  ['^(modbus|read)?(fun[ck]tion|func|fonction)s?$', { table: LIKELY, name: POSSIBLE }],
  ['^(data|daten)format', { type: SURE, scale: POSSIBLE }],
  [
    '^(data|daten|var|variable)(typ|format)|typededonnee|tipod[ei]dat|типданных|数据类型',
    { type: SURE, table: POSSIBLE },
  ],
  ['^(type?|tipo|тип|类型)$', { type: LIKELY, table: POSSIBLE }],
  ['size|grosse|taille', { length: LIKELY, type: LIKELY }],
  ['format(?!ion)', { type: LIKELY, scale: POSSIBLE }],
  ['type?$|encoding', { type: POSSIBLE, table: POSSIBLE }],
  [
    'length|lange|longueur|anzahl|count$|span$|^(len|qty|words?|bytes|regs)$|^(no|nr|num|number)(of)?(reg|word|byte)|长度|个数|数量',
    { length: SURE },
  ],
  ['^(registers|quantity)$', { length: LIKELY, address: POSSIBLE, name: POSSIBLE }],
  ['units?$|^unit|^uom|einheit|unidad|eenheid|jednostka|единиц|单位', { unit: SURE }],
  [
    '^(name|nom|nome|nombre|naam|nazwa|title|label|alias)$|bezeichnung|designation|имя|наименов|назван|名称',
    { name: SURE },
  ],
  ['name', { name: LIKELY }],
  [
    'descri|^desc$|beschreibung|omschrijving|opis|meaning|bedeutung|описан|描述|说明|含义',
    { notes: SURE, name: POSSIBLE },
  ],
  ['comment|notes?$|remark|^info(?!rmation)|bemerkung|kommentar|hinweis|备注', { notes: LIKELY }],
  [ADDRESS, { address: SURE }],
  [
    'paramet|^(tag|signal|point|datapoint|datenpunkt|variable|item|measurement|messwert|content)s?$|参数',
    { name: LIKELY },
  ],
  ['offset$', { offset: SURE, address: POSSIBLE }],
  ['value|wert|range|bereich|enum|options|coding|states|范围', { values: LIKELY }],
  [
    '^(modbus|mb|start|holding|input)*(reg|registers?|registr[eo]|coil)(no|nr|num|number|nummer|id|start)?(hex|de[cz]|decimal)?$|^modbus$|регистр|寄存器',
    { address: LIKELY },
  ],
  ['^(id|no|nr|number|index|start|hex|de[cz]|decimal|hexadecimal|reference)$', { address: POSSIBLE }],
];
const PATTERNS = HEADINGS.map(([spelling]) => new RegExp(spelling));

export function hintsOf(heading: string): Hints {
  if (heading === '' || heading.length > LONGEST_HEADING) return {};
  // What a heading adds in brackets explains it: "Value (unit)" is no unit.
  const word = squeezed(heading.replace(/(.)[([].*/s, '$1'));
  return HEADINGS[PATTERNS.findIndex((pattern) => pattern.test(word))]?.[1] ?? {};
}

/** The role that a heading suggests most. */
export function mainHintOf(heading: string): string | undefined {
  return Object.keys(hintsOf(heading))[0];
}
