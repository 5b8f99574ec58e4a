import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/controls';
import { Banner } from '../../../components/feedback';
import { useToast } from '../../../context/toast';
import { microphone } from '../../../services/microphone';

const WHY = 'Allow it to record and score your voice. Recordings stay on this device.';
const IN_A_BROWSER =
  'A page cannot open the browser’s settings. Select the icon beside the address, allow Microphone, then record again.';

/** Explains a refused microphone, and leads to where it can be allowed. */
export function MicrophoneBanner(): ReactElement {
  const toast = useToast();
  const [detail, setDetail] = useState(WHY);
  const open = (): void => void (microphone.openSettings?.().catch(toast.fail) ?? setDetail(IN_A_BROWSER));
  return (
    <Banner tone="error" title="The microphone is turned off" detail={detail}>
      <Button label="Open Settings" kind="outline" small onPress={open} />
    </Banner>
  );
}
