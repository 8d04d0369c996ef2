import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

/** The server's rule for every name and label that a user types. */
export const nameSchema = z.string().trim().max(MAX_NAME_LENGTH, 'string_too_long');
