import { router } from 'expo-router';
import { useState } from 'react';

import { useIsTablet } from './useIsTablet';

/** Opens a row in the detail pane on a tablet, and on the screen `<basePath>/<id>` on a phone. */
export function useDetailSelection(basePath) {
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState(null);

  function selectId(id) {
    if (isTablet) setSelectedId(id);
    else router.navigate(`${basePath}/${id}`);
  }

  return [isTablet ? selectedId : null, selectId];
}
