import { z } from 'zod';
import { SEVERITIES, TOOLS } from '@/constants/vocabulary';

const answersSchema = z.record(z.string(), z.int().min(0));

/** A question as it stood when it was answered, so that later content changes no saved result. */
const itemSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The OWASP id, the maturity domain or the control group. */
  group: z.string(),
  weight: z.int().min(1),
  /** The chosen answer, in words. */
  finding: z.string(),
  /** What improving this answer takes. */
  advice: z.string(),
});

export const assessmentSchema = z.object({
  id: z.string(),
  tool: z.enum(TOOLS),
  label: z.string().nullable(),
  answers: answersSchema,
  items: z.array(itemSchema).min(1),
  score: z.number().min(0).max(100),
  level: z.int().min(1).max(5).nullable(),
  editedFrom: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

const trendPointSchema = z.object({
  score: z.int(),
  tools: z.array(z.enum(TOOLS)),
  createdAt: z.iso.datetime(),
});

const partSchema = z.object({ assessment: assessmentSchema, points: z.int(), weight: z.int() });

const nextStepSchema = z.object({
  tool: z.enum(TOOLS),
  title: z.string(),
  detail: z.string(),
  gain: z.int(),
});

export const reportSchema = z.object({
  id: z.string(),
  score: z.int().min(0).max(100),
  parts: z.array(partSchema).min(1),
  nextSteps: z.array(nextStepSchema),
  /** Oldest first, ending with this report. */
  trend: z.array(trendPointSchema),
  createdAt: z.iso.datetime(),
});

export const incidentSchema = z.object({
  id: z.string(),
  title: z.string(),
  factors: z.array(
    z.object({ id: z.string(), name: z.string(), label: z.string(), value: z.number() }),
  ),
  score: z.number().min(0).max(10),
  rating: z.enum(SEVERITIES),
  runId: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

/** Unfinished input of any form. */
export const draftSchema = z.object({
  id: z.string(),
  /** The run it belongs to, if any: it is deleted with that run. */
  owner: z.string(),
  answers: answersSchema,
  text: z.record(z.string(), z.string()),
});

export type Answers = z.infer<typeof answersSchema>;
export type Assessment = z.infer<typeof assessmentSchema>;
export type TrendPoint = z.infer<typeof trendPointSchema>;
export type PosturePart = z.infer<typeof partSchema>;
export type NextStep = z.infer<typeof nextStepSchema>;
export type PostureReport = z.infer<typeof reportSchema>;
export type Incident = z.infer<typeof incidentSchema>;
export type Draft = z.infer<typeof draftSchema>;
