import {useState} from 'react';

import {useServices} from '../hooks';

/** One id for the life of the component, so that a double tap saves once. */
export function useMutationId(): string {
  const [id] = useState(useServices().createId);
  return id;
}
