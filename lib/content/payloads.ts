import payloadFile from '@/content/payloads.json';
import type { Payload } from '@/lib/schemas/content';

// JSON loses literal types. The content tests hold this file to the schema.
export const payloads = payloadFile as Payload[];
