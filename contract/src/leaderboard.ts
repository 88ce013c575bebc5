import { z } from 'zod';

export const BOARD_SIZE = 100;

export const Scope = z.enum(['national', 'state', 'lga', 'ward']);
export type Scope = z.infer<typeof Scope>;

export const BoardQuery = z.object({ scope: Scope.default('national') });

export const Standing = z.object({ rank: z.number(), name: z.string(), points: z.number() });
export type Standing = z.infer<typeof Standing>;

export const Board = z.object({ items: z.array(Standing), me: Standing });
export type Board = z.infer<typeof Board>;
