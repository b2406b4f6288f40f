import type {Japanese} from '../Japanese';

export const en = {};

export const ja: Japanese<typeof en> = {};
