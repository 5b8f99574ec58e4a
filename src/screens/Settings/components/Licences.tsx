import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shared, Words } from '../../../components/basics';
import { MenuRow } from '../../../components/controls';
import { Sheet } from '../../../components/layout';
import { useServices } from '../../../context/services';
import { useToast } from '../../../context/toast';
import { readNotices } from '../../../services/notices';

const LOOKS = {
  heading: { type: 'header', role: 'heading' },
  work: { type: 'label' },
  paragraph: { type: 'supporting' },
} as const;

/** Opens the notices of the models, code and fonts that the app ships. */
export function Licences(): ReactElement {
  const { files } = useServices();
  const toast = useToast();
  const notices = useMutation({ mutationFn: () => readNotices(files), onError: toast.fail });

  return (
    <>
      <MenuRow
        icon="document-text-outline"
        label="Licences"
        detail="The models, code and fonts in this app"
        onPress={() => notices.mutate()}
      />
      {notices.data && (
        <Sheet title="Licences" onClose={notices.reset}>
          <View tabIndex={0} style={shared.stack}>
            {notices.data.map(({ kind, text, details }, index) => (
              <View key={index}>
                <Words {...LOOKS[kind]} selectable>
                  {text}
                </Words>
                {!!details && (
                  <Words type="supporting" colour="supporting" selectable>
                    {details}
                  </Words>
                )}
              </View>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
