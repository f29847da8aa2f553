import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import type { TextInput } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

/** The `compareDocumentPosition` flag of a node that comes later in the tree. */
const DOCUMENT_POSITION_FOLLOWING = 4;

interface InputEntry {
  id: string;
  input: TextInput;
}

type InputStore = StoreApi<{ entries: InputEntry[] }>;

function createInputStore(): InputStore {
  return createStore<{ entries: InputEntry[] }>(() => ({ entries: [] }));
}

const EMPTY_STORE = createInputStore();
const InputOrderContext = createContext<InputStore | null>(null);

/** Keeps `entries` in tree order, which differs from the mount order for conditional fields. */
function insertEntry(entries: InputEntry[], entry: InputEntry): InputEntry[] {
  const isFollowing = ({ input }: InputEntry): boolean =>
    (entry.input.compareDocumentPosition(input) & DOCUMENT_POSITION_FOLLOWING) !== 0;
  return [...entries.filter((other) => !isFollowing(other)), entry, ...entries.filter(isFollowing)];
}

/** Tracks the order of one form's text inputs. */
export function InputOrderProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createInputStore);
  return <InputOrderContext value={store}>{children}</InputOrderContext>;
}

/** False outside an `InputOrderProvider`. */
export function useIsLastInput(inputRef: RefObject<TextInput | null>): boolean {
  const id = useId();
  const store = useContext(InputOrderContext);

  useEffect(() => {
    const input = inputRef.current;
    if (!store || !input) {
      return undefined;
    }
    store.setState(({ entries }) => ({ entries: insertEntry(entries, { id, input }) }));
    return () =>
      store.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
  }, [id, inputRef, store]);

  return useStore(store ?? EMPTY_STORE, ({ entries }) => entries.at(-1)?.id === id);
}
