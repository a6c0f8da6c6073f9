import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from './Icon';
import { Caption, PINNED_SCALE } from './Text';
import { Touchable } from './Touchable';

/** Navigation fills this from the data hooks: {offline, waiting, refused, onOpenUnsent}. */
export const SyncStatusContext = createContext({});

const USUAL_SEND_MS = 2000;

/** Whether `isSending` has lasted longer than usual. A bar for every send would shift the list under the thumb. */
function useIsSlow(isSending) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isSending) return setSlow(false);
    const timer = setTimeout(() => setSlow(true), USUAL_SEND_MS);
    return () => clearTimeout(timer);
  }, [isSending]);
  return isSending && isSlow;
}

/** Says that the data is saved rather than live, and leads to the work that is not sent yet. */
export function SyncBar({ hideUnsent }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { offline, waiting, refused, onOpenUnsent } = useContext(SyncStatusContext);
  const isHeldUp = useIsSlow(waiting > 0) || (offline && waiting > 0);
  const unsent = refused ? t('unsent.refused', { count: refused }) : isHeldUp && t('unsent.waiting', { count: waiting });
  const unsentTone = refused ? tones.danger : tones.warning;
  return (
    <>
      {offline && (
        <Strip role="status" aria-live="polite" $fill={tones.warning.fill}>
          <Icon icon={CloudOff} color={tones.warning.ink} size={16} />
          <Words $ink={tones.warning.ink}>{t('offline')}</Words>
        </Strip>
      )}
      {unsent && !hideUnsent && (
        <Strip as={Touchable} onPress={onOpenUnsent} $fill={unsentTone.fill} $pressable>
          <Icon icon={CloudUpload} color={unsentTone.ink} size={16} />
          <Words $ink={unsentTone.ink}>{unsent}</Words>
          <Icon icon={ChevronRight} color={unsentTone.ink} size={16} />
        </Strip>
      )}
    </>
  );
}

const Strip = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${({ theme, $pressable }) => ($pressable ? theme.target : 34)}px;
  padding: 4px ${({ theme }) => theme.gutter}px;
  background-color: ${({ $fill }) => $fill};
`;

const Words = styled(Caption).attrs({ maxFontSizeMultiplier: PINNED_SCALE })`
  flex: 1;
  color: ${({ $ink }) => $ink};
`;
