import { createContext } from 'react';

/** Holds the function through which each FieldError registers its view with the enclosing FormScreen. */
export const FieldErrorContext = createContext(null);
