import { BODY_AREAS } from '@remanso/core/content';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { useContent } from '@/lib/content/use-content';
import { AreaHeading } from './area-heading';
import { DoctorNote } from './doctor-note';
import { NothingHere } from './nothing-here';
import { SignalList } from './signal-list';

export function AreaScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ area: string }>();
  const area = BODY_AREAS.find((known) => known === params.area);
  const content = useContent('biodecoding');
  const entries = content.data?.filter((entry) => entry.bodyArea === area) ?? [];
  return (
    <Screen title={t('biodecoding.area')}>
      <Loaded query={content}>
        {() =>
          area && entries.length > 0 ? (
            <>
              <AreaHeading
                area={area}
                eyebrow={t('biodecoding.found', { count: entries.length })}
                title={t(`biodecoding.areas.${area}`)}
              />
              <SignalList entries={entries} />
            </>
          ) : (
            <NothingHere title={t('biodecoding.emptyArea')} />
          )
        }
      </Loaded>
      {area && <DoctorNote area={area} />}
    </Screen>
  );
}
