import { useSelector } from 'react-redux';

import type { RootState } from '@/store/createStore';

export const useStoreSelector = useSelector.withTypes<RootState>();
