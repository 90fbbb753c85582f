import appConfig from '../../../app.json';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import InlineGroup from '../../components/InlineGroup';
import Section from '../../components/Section';
import SettingRow from '../../components/SettingRow';
import ToolLayout from '../../components/ToolLayout';
import { CREDIT_GROUPS, LICENSE_NOTICES } from '../../constants/credits';

export default function AboutScreen() {
  return (
    <ToolLayout>
      <AppText variant="pageTitle" role="heading" isCentered>
        Fretwren
      </AppText>
      <AppText color="secondary" isCentered>
        Version {appConfig.expo.version}
      </AppText>
      <Card>
        <InlineGroup>
          <Icon name="lock-closed-outline" color="success" />
          <AppText variant="cardTitle">No data leaves your phone</AppText>
        </InlineGroup>
        <AppText color="secondary">
          There is no account, no server and no tracking. The microphone is used only to hear the note you
          play, and nothing is recorded.
        </AppText>
      </Card>
      {CREDIT_GROUPS.map(({ title, credits }) => (
        <Section key={title} title={title}>
          {credits.map(({ work, authors, license }) => (
            <SettingRow key={work} title={work} description={`${authors} Licence: ${license}.`} />
          ))}
        </Section>
      ))}
      <Section title="Licences">
        {LICENSE_NOTICES.map(({ license, notice }) => (
          <SettingRow key={license} title={license} description={notice} />
        ))}
      </Section>
    </ToolLayout>
  );
}
