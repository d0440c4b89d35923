import {useState} from 'react';
import {useStrings} from '../../i18n';
import {startInstall} from '../../platform/homeScreen';
import {useUnsentCount} from '../../store/queue';
import {Banner, Button, Icon, Row, Text, type IconName} from '../ui';
import {Sheet} from './Sheet';

const STEPS = {
  safari: {share: 'ios-share', addToHome: 'add-box', signInAgain: 'login'},
  browserMenu: {menu: 'more-vert', chooseInstall: 'install-mobile', openIt: 'touch-app'},
} satisfies Record<string, Record<string, IconName>>;

type Way = keyof typeof STEPS;
type Step = {[Name in Way]: keyof (typeof STEPS)[Name]}[Way];

function InstallSteps({way, onClose}: {way: Way; onClose: () => void}) {
  const t = useStrings('device');
  // On iOS the installed app has storage of its own, and the tab's queue does not follow it.
  const wouldStrandWork = useUnsentCount() > 0 && way === 'safari';
  return (
    <Sheet title={t('install.title')} onClose={onClose} footer={<Button large label={t('gotIt')} onPress={onClose} />}>
      {wouldStrandWork && <Banner kind="warning" text={t('install.sendFirst')} />}
      {Object.entries(STEPS[way]).map(([step, icon]) => (
        <Row key={step} gap="md" wrap={false}>
          <Icon name={icon} tone="actionText" />
          <Text grow>{t(`install.${step as Step}`)}</Text>
        </Row>
      ))}
    </Sheet>
  );
}

/** Puts the web app on the home screen, through the browser's dialog or by showing how. */
export function useInstall(onAnswered?: () => void) {
  const [way, setWay] = useState<Way | null>(null);
  function settle(next: Way | null) {
    setWay(next);
    if (!next) onAnswered?.();
  }
  return {
    install: () => startInstall().then(settle),
    installSteps: way && <InstallSteps way={way} onClose={() => settle(null)} />,
  };
}
