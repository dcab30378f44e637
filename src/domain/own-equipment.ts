import { ACCESS_METHODS } from './catalogue';
import type { AccessMethod } from './catalogue-types';
import { getHeightLimit } from './geometry';
import type { EquipmentRecord, OwnEquipment } from './record-types';

/** A taller tower kit does not raise the outdoor limit, which is set by wind loading. */
function getOutdoorLimit(typical: AccessMethod, equipment: OwnEquipment): number | null {
  return typical.class === 'tower'
    ? Math.min(equipment.maxHeight_m, getHeightLimit(typical, false))
    : equipment.maxOutdoorHeight_m;
}

function applyOwnEquipment(typical: AccessMethod, equipment: OwnEquipment): AccessMethod {
  const { name, equipmentId, ...figures } = equipment;
  return {
    ...typical,
    ...figures,
    maxOutdoorHeight_m: getOutdoorLimit(typical, equipment),
    maxWindSpeed_mps: equipment.maxOutdoorHeight_m === 0 ? 0 : typical.maxWindSpeed_mps,
    outline: {
      ...typical.outline,
      w_m: equipment.footprint_m.d,
      h_m: typical.outline.h_m + equipment.maxHeight_m - typical.maxHeight_m,
    },
    ownEquipment: { name, equipmentId },
  };
}

/** The twelve methods, with the user's figures in place of the typical ones. */
export function resolveMethods(equipmentRecords: readonly EquipmentRecord[]): AccessMethod[] {
  return ACCESS_METHODS.map((typical) => {
    const record = equipmentRecords.find(({ methodId }) => methodId === typical.id);
    if (!record) return typical;
    const method = record.equipment ? applyOwnEquipment(typical, record.equipment) : typical;
    return { ...method, figuresRevisionId: record.revisionId };
  });
}

/** Compares all but the name: another ID is another machine. null stands for the typical figures. */
export function hasSameFigures(left: OwnEquipment | null, right: OwnEquipment | null): boolean {
  if (left === null || right === null) return left === right;
  return (
    left.equipmentId === right.equipmentId &&
    left.maxHeight_m === right.maxHeight_m &&
    left.maxOutdoorHeight_m === right.maxOutdoorHeight_m &&
    left.selfMass_kg === right.selfMass_kg &&
    left.maxLoad_kg === right.maxLoad_kg &&
    left.footprint_m.w === right.footprint_m.w &&
    left.footprint_m.d === right.footprint_m.d &&
    left.maxWheelLoad_kg === right.maxWheelLoad_kg
  );
}
