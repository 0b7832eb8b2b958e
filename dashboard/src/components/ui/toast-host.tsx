import { useEffect } from 'react';

import { motion } from '@/theme/motion';
import { useToastStore } from '~/lib/toast';

import { Icon } from './icon';

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), motion.toastMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <div role="status">
      {toast && (
        <p className="toast">
          <Icon name="check" />
          {toast.message}
        </p>
      )}
    </div>
  );
}
