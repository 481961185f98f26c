import { defineEnum } from '../validation/schema.ts';
import { AUDIENCES } from './audiences.ts';
import { CATEGORIES } from './categories.ts';
import { CRAFTS } from './crafts.ts';
import { DIFFICULTIES } from './difficulties.ts';
import { TECHNIQUES } from './techniques.ts';

export const audienceSchema = defineEnum(AUDIENCES);
export const categorySchema = defineEnum(CATEGORIES);
export const craftSchema = defineEnum(CRAFTS);
export const difficultySchema = defineEnum(DIFFICULTIES);
export const techniqueSchema = defineEnum(TECHNIQUES);
