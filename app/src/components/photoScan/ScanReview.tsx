import { useNavigation } from '@react-navigation/native';
import {
  calculateMeasuredNutrients,
  createDraftEntryContent,
  type DraftItem,
  sumNutrients,
} from '@sorrel/domain';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useApi } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useAddEntries } from '../../hooks/diary/useAddEntries';
import { useDraftItems } from '../../hooks/photoScan/useDraftItems';
import type {
  ScanDraft,
  SetScanDraft,
} from '../../hooks/photoScan/useScanDraft';
import { useToday } from '../../hooks/useClock';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { confirmScan } from '../../services/scan.service';
import type { MainScreenProps } from '../../types/routes/main.type';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { MealChip } from '../food/MealChip';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Row } from '../layout/Stack';
import { MacroLine } from '../nutrition/MacroLine';
import { Notice } from '../states/Notice';
import { DraftItemList } from './DraftItemList';
import { ScanPhoto } from './ScanPhoto';

type Props = { draft: ScanDraft; setDraft: SetScanDraft };
type FooterProps = { draft: ScanDraft; invalidItem: DraftItem | undefined };

function ConfirmFooter({ draft, invalidItem }: FooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const api = useApi();
  const navigation =
    useNavigation<MainScreenProps<'PhotoScan'>['navigation']>();
  const showToast = useToast();
  const addEntries = useAddEntries();
  const isSavedRef = useRef(false);
  const count = draft.items.length;
  const leaveScreen = useLeaveGuard(count > 0);
  const totals = sumNutrients(draft.items.map(calculateMeasuredNutrients));

  function confirmDraft(): void {
    if (invalidItem) {
      showToast({
        message: t('photoScan.review.checkAmount', {
          name: invalidItem.food.name,
        }),
      });
      return;
    }
    if (isSavedRef.current) {
      return;
    }
    const { date, meal, items } = draft;
    isSavedRef.current = addEntries(
      items.map(item => ({ ...createDraftEntryContent(item), date, meal })),
      {
        undoMessage: t('photoScan.review.added', {
          count,
          meal: t(`diary.mealsInSentence.${meal}`),
        }),
      },
    );
    if (isSavedRef.current) {
      // The entries are saved on the phone, so this request may fail without loss.
      confirmScan(api, draft.scanId).catch(error =>
        console.warn('confirmScan failed', error),
      );
      leaveScreen(navigation.popToTop);
    }
  }

  return (
    <>
      <Row accessible isWrapping justify="space-between">
        <AppText variant="section">
          {formatQuantity('energy', totals.kcal)}
        </AppText>
        <MacroLine nutrients={totals} variant="small" />
      </Row>
      <Button
        label={t('photoScan.review.confirm', { count })}
        isDisabled={count === 0}
        onPress={confirmDraft}
      />
    </>
  );
}

export function ScanReview({ draft, setDraft }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const draftItems = useDraftItems(draft.items, setDraft);
  const invalidItem = draft.items.find(
    item => draftItems.getAmountInput(item).error,
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('photoScan.review.title')} leading="close">
          <MealChip
            meal={draft.meal}
            onSelect={meal => setDraft({ ...draft, meal })}
          />
        </ScreenHeader>
      }
      footer={<ConfirmFooter draft={draft} invalidItem={invalidItem} />}
      hasFooterBar
    >
      {draft.date !== today && (
        <Notice
          tone="info"
          icon="calendar"
          message={t('photoScan.review.otherDay', {
            day: formatRelativeDate(draft.date, today),
          })}
        />
      )}
      <ScanPhoto uri={draft.photoUri} isCompact />
      <DraftItemList draftItems={draftItems} />
    </Screen>
  );
}
