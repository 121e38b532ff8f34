import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressField } from '@/components/ui/AddressField';
import { Section } from '@/components/ui/Section';
import { EmailSwitch } from './EmailSwitch';
import { Everywhere } from './Everywhere';
import { PlatformRow } from './PlatformRow';
import { PlatformSheet } from './PlatformSheet';
import { Readiness } from './Readiness';
import type { TabProps } from './tab-props';

export function PlatformsTab({ podcast, reach }: TabProps) {
  const { t } = useTranslation();
  const [checklist, setChecklist] = useState<string[]>([]);
  return (
    <>
      <Everywhere podcast={podcast} reach={reach} onFormsLeft={setChecklist} />
      <Readiness podcast={podcast} />
      <AddressField label={t('podcast.rss')} hint={t('podcast.rssHint.public')} url={podcast.rssUrl} />
      <Section title={t('distribution.tabs.platforms')}>
        {reach.platforms.map((distribution, index) => (
          <PlatformRow
            key={distribution.id}
            distribution={distribution}
            divided={index > 0}
            onOpen={() => setChecklist([distribution.platform])}
          />
        ))}
      </Section>
      <Section title={t('distribution.moving')}>
        <EmailSwitch podcast={podcast} />
      </Section>
      {checklist.length > 0 && (
        <PlatformSheet podcast={podcast} reach={reach} checklist={checklist} onClose={() => setChecklist([])} />
      )}
    </>
  );
}
