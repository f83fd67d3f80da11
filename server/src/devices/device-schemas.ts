import { z } from 'zod';
import {
  createStringSchema,
  createTextSchema,
  replyIdSchema,
  replyTimestampSchema,
} from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';

export const deviceIdSchema = createStringSchema(LIMITS.deviceIdMaxLength);
export const deviceNameSchema = createTextSchema(LIMITS.deviceNameMaxLength);
export const deviceParamsSchema = z.object({ deviceId: deviceIdSchema });

export const deviceSchema = z
  .object({
    deviceId: z.string(),
    gymId: replyIdSchema,
    name: z.string(),
    lastSeen: replyTimestampSchema,
  })
  .meta({ id: 'Device' });
export type Device = z.output<typeof deviceSchema>;

export const deviceListSchema = z
  .object({ devices: z.array(deviceSchema) })
  .meta({ id: 'DeviceList' });
export const renameDeviceRequestSchema = z
  .object({ name: deviceNameSchema })
  .meta({ id: 'RenameDeviceRequest' });
