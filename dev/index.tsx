import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createPreviewServices } from './preview/createPreviewServices';
import { emulatePhone } from './preview/emulatePhone';
import { PreviewControls } from './preview/PreviewControls';
import { readPreviewSettings } from './preview/previewSettings';

const settings = readPreviewSettings();
const services = createPreviewServices();
emulatePhone(settings.textScale);

registerRootComponent(function PreviewRoot() {
  return (
    <>
      <AppRoot services={services} />
      {!settings.areControlsHidden && <PreviewControls />}
    </>
  );
});
