import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Caption, EmptyState, ErrorState, IconButton, Label, ProgressBar, ScrollBody } from '../../../components';
import { useOnline } from '../../../hooks/useOnline';
import { PasswordPrompt } from './PasswordPrompt';
import { useViewing } from './useViewing';
import { ViewerPage } from './ViewerPage';

const ZOOM_STEP = 1.5;

function Obstacle({ view: { phase, progress, wasWrong, error }, onPassword, onRetry }) {
  const { t } = useTranslation('documents');
  if (phase === 'locked') return <PasswordPrompt wasWrong={wasWrong} onPassword={onPassword} />;
  if (phase === 'loading') {
    return (
      <Waiting>
        <ProgressBar value={progress} label={t('viewer.loading')} />
        <Caption centred>{t('viewer.loading')}</Caption>
      </Waiting>
    );
  }
  // The document itself is still there, so a refusal of its bytes is told in its own words.
  const message = phase === 'failed' ? error.message : t('viewer.stopped');
  return (
    <ScrollBody>
      {phase === 'unreadable' ? (
        <EmptyState icon={FileX} title={t('viewer.unreadable')} message={t('viewer.unreadableHelp')} />
      ) : (
        <ErrorState error={{ code: phase, message }} onRetry={onRetry} />
      )}
    </ScrollBody>
  );
}

function Viewing({ document, onRetry }) {
  const { t } = useTranslation('documents');
  const { pageRef, view, onMessage, unlock, zoomBy } = useViewing(document);
  return (
    <Desk>
      <ViewerPage ref={pageRef} title={document.name} onMessage={onMessage} />
      {view.phase === 'shown' ? (
        <Controls>
          <IconButton icon={ZoomOut} tone="onToast" label={t('viewer.zoomOut')} disabled={!view.canShrink} onPress={() => zoomBy(1 / ZOOM_STEP)} />
          {view.pages > 1 && <Label tone="onToast">{t('viewer.position', { page: view.page, pages: view.pages })}</Label>}
          <IconButton icon={ZoomIn} tone="onToast" label={t('viewer.zoomIn')} disabled={!view.canGrow} onPress={() => zoomBy(ZOOM_STEP)} />
        </Controls>
      ) : (
        <Cover>
          <Obstacle view={view} onPassword={unlock} onRetry={onRetry} />
        </Cover>
      )}
    </Desk>
  );
}

/** Every page of a PDF, or an image. Trying again starts a new page, which holds none of the bytes of the try before. */
export function DocumentViewer({ document }) {
  const { t } = useTranslation('documents');
  const [attempt, setAttempt] = useState(0);
  // It waits for a connection, and once open it stays open without one.
  if (useOnline() && attempt === 0) setAttempt(1);
  if (attempt === 0) {
    return (
      <ScrollBody>
        <EmptyState icon={CloudOff} title={t('viewer.offline')} message={t('viewer.offlineHelp')} />
      </ScrollBody>
    );
  }
  return <Viewing key={attempt} document={document} onRetry={() => setAttempt(attempt + 1)} />;
}

const Desk = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.line};
`;

const Cover = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
  left: 0px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Waiting = styled.View`
  flex: 1;
  justify-content: center;
  gap: 12px;
  padding: 0px 72px;
`;

const Controls = styled.View`
  position: absolute;
  bottom: 12px;
  flex-direction: row;
  align-items: center;
  align-self: center;
  gap: 4px;
  padding: 0px 6px;
  border-radius: 22px;
  background-color: ${({ theme }) => theme.colors.toast};
`;
