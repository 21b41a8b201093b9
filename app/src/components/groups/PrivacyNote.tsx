import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Stack';

export function PrivacyNote({ text }: { text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name="lock-outline" size={17} color="textMuted" />
      <Column flex={1}>
        <AppText variant="caption" color="textMuted">
          {text}
        </AppText>
      </Column>
    </Row>
  );
}
