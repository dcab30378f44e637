import * as z from 'zod';

import type { Range } from '@/domain/arithmetic';
import type { AccessMethod } from '@/domain/catalogue-types';
import {
  getEquipmentRanges,
  getOutdoorHeightRange,
  getWheelLoadRange,
} from '@/domain/equipment-ranges';
import { parseQuantityInRange, type Unit } from '@/domain/number-input';
import type { OwnEquipment } from '@/domain/record-types';
import { MAX_EQUIPMENT_ID_LENGTH, MAX_LABEL_LENGTH } from '@/domain/text-input';
import { createFieldSchema, createOptionalTextSchema } from '@/lib/form-schema';

export interface EquipmentFormValues {
  name: string;
  equipmentId: string;
  maxHeight_m: string;
  isIndoorOnly: boolean;
  maxOutdoorHeight_m: string;
  selfMass_kg: string;
  maxLoad_kg: string;
  maxWheelLoad_kg: string;
  baseWidth_m: string;
  baseLength_m: string;
}

function createQuantitySchema(unit: Unit, range: Range): z.ZodType<number, string> {
  return createFieldSchema((text) => parseQuantityInRange(text, unit, range));
}

export function createEquipmentSchema(
  typical: AccessMethod,
): z.ZodType<OwnEquipment, EquipmentFormValues> {
  const ranges = getEquipmentRanges(typical.id);
  return z
    .object({
      name: createOptionalTextSchema(MAX_LABEL_LENGTH),
      equipmentId: createOptionalTextSchema(MAX_EQUIPMENT_ID_LENGTH),
      maxHeight_m: createQuantitySchema('m', ranges.maxHeight_m),
      selfMass_kg: createQuantitySchema('kg', ranges.selfMass_kg),
      maxLoad_kg: createQuantitySchema('kg', ranges.maxLoad_kg),
      baseWidth_m: createQuantitySchema('m', ranges.baseWidth_m),
      baseLength_m: createQuantitySchema('m', ranges.baseLength_m),
      // The ranges of a lift's two figures depend on the fields above, so they are parsed below.
      isIndoorOnly: z.boolean(),
      maxOutdoorHeight_m: z.string(),
      maxWheelLoad_kg: z.string(),
    })
    .transform(({ baseWidth_m, baseLength_m, isIndoorOnly, ...values }, context): OwnEquipment => {
      function parseField(
        name: 'maxOutdoorHeight_m' | 'maxWheelLoad_kg',
        unit: Unit,
        range: Range,
      ): number {
        const parsed = parseQuantityInRange(values[name], unit, range);
        if (parsed.ok) return parsed.value;
        context.addIssue({ code: 'custom', path: [name], message: parsed.message });
        return z.NEVER;
      }

      const equipment = { ...values, footprint_m: { w: baseWidth_m, d: baseLength_m } };
      if (typical.class !== 'mewp')
        return { ...equipment, maxOutdoorHeight_m: null, maxWheelLoad_kg: null };

      const outdoorRange = getOutdoorHeightRange(typical, values.maxHeight_m);
      const wheelLoadRange = getWheelLoadRange(typical, values.selfMass_kg + values.maxLoad_kg);
      const hasWheelLoad = values.maxWheelLoad_kg.trim() !== '';
      return {
        ...equipment,
        maxOutdoorHeight_m: isIndoorOnly ? 0 : parseField('maxOutdoorHeight_m', 'm', outdoorRange),
        maxWheelLoad_kg: hasWheelLoad ? parseField('maxWheelLoad_kg', 'kg', wheelLoadRange) : null,
      };
    });
}

function formatFieldValue(value: number | null | undefined): string {
  return value ? String(value) : '';
}

/** With no equipment the fields are empty, so that no typical figure is saved as a plate figure. */
export function getEquipmentValues(equipment: OwnEquipment | null): EquipmentFormValues {
  return {
    name: equipment?.name ?? '',
    equipmentId: equipment?.equipmentId ?? '',
    maxHeight_m: formatFieldValue(equipment?.maxHeight_m),
    isIndoorOnly: equipment?.maxOutdoorHeight_m === 0,
    maxOutdoorHeight_m: formatFieldValue(equipment?.maxOutdoorHeight_m),
    selfMass_kg: formatFieldValue(equipment?.selfMass_kg),
    maxLoad_kg: formatFieldValue(equipment?.maxLoad_kg),
    maxWheelLoad_kg: formatFieldValue(equipment?.maxWheelLoad_kg),
    baseWidth_m: formatFieldValue(equipment?.footprint_m.w),
    baseLength_m: formatFieldValue(equipment?.footprint_m.d),
  };
}
