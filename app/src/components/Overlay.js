import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';

const RETRY_AFTER_MS = 600;
const MOST_RETRIES = 4;

/**
 * A transparent modal over the whole screen. iOS can drop one that opens while another, or a system picker, is still closing,
 * and React Native never asks again. So one that has not appeared is opened anew.
 */
export function Overlay(props) {
  const [retries, setRetries] = useState(0);
  const [isShown, setShown] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (isShown || retries === MOST_RETRIES) return undefined;
    const timer = setTimeout(() => setRetries(retries + 1), RETRY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isShown, retries]);

  return <Modal key={retries} transparent statusBarTranslucent navigationBarTranslucent onShow={() => setShown(true)} {...props} />;
}
