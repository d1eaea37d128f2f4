import { createContext, type ComponentType } from 'react';

export interface CodeEntryAccessoryProps {
  phone: string;
  onCode: (code: string) => void;
}

/** A component that an entry point adds below the code input, mounted anew for each code sent. */
export const CodeEntryAccessoryContext =
  createContext<ComponentType<CodeEntryAccessoryProps> | null>(null);
