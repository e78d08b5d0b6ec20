import { useDispatch } from 'react-redux';
import {
  AppText,
  Button,
  Card,
  CopyButton,
  EmptyState,
  Screen,
  SectionHeader,
} from '../../../components';
import { dismissRemovalNotice } from '../../../state';
import { strings } from '../../../translations';

export function RemovalNotice({ familyName, unsentTexts }) {
  const dispatch = useDispatch();
  return (
    <Screen
      footer={
        <Button
          label={strings.onboarding.continue}
          onPress={() => dispatch(dismissRemovalNotice())}
        />
      }
    >
      <EmptyState
        illustration="leftFamily"
        title={strings.onboarding.removedTitle(familyName)}
        message={strings.onboarding.removedMessage}
      />
      {unsentTexts.length > 0 && (
        <SectionHeader title={strings.onboarding.unsentText} />
      )}
      {unsentTexts.map((text, index) => (
        <Card key={index}>
          <AppText selectable>{text}</AppText>
          <CopyButton text={text} />
        </Card>
      ))}
    </Screen>
  );
}
