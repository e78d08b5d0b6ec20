import { AppText, Button, ButtonRow } from '../../../components';
import { useLegalLinks } from '../../../hooks/useLegalLinks';
import { strings } from '../../../translations';

export function SubscriptionTerms() {
  const legalLinks = useLegalLinks();
  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {strings.plus.renewalTerms} {strings.plus.keptRecords}
      </AppText>
      <ButtonRow>
        {legalLinks.map(({ title, onPress }) => (
          <Button
            key={title}
            role="link"
            variant="text"
            label={title}
            onPress={onPress}
          />
        ))}
      </ButtonRow>
    </>
  );
}
