import { PLATFORM_NAMES, platformSchema } from '@creator/contracts/platforms';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { toast } from 'sonner-native';
import { GroupedList } from '../design-system/GroupedList.tsx';
import { Icon } from '../design-system/Icon.tsx';
import { spacing } from '../design-system/layout.ts';
import { ListRow } from '../design-system/ListRow.tsx';
import { Row } from '../design-system/Row.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';
import { findLinkedAccount, isPlatformAvailable, type LinkTarget } from '../domain/linkedAccount.ts';
import { requireWritableBrand } from '../operations/brands/requireWritableBrand.ts';
import { selectPostsNeedingRelink } from '../operations/publishing/selectPostsNeedingRelink.ts';
import { unlinkAccount } from '../operations/publishing/unlinkAccount.ts';
import { useRuntime } from '../operations/useRuntime.ts';
import { selectActiveBrand } from '../store/selectors.ts';
import { useAppState } from '../store/useAppState.ts';
import { PlatformIcon } from './PlatformIcon.tsx';
import { useAccountLinking } from './useAccountLinking.ts';

function RelinkLabel({ isExpired }: { isExpired: boolean }): ReactNode {
  return (
    <Row gap={spacing.xs}>
      <Icon icon={TriangleAlert} size={15} color="warning" />
      <Text variant="calloutStrong" color="warning" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {isExpired ? 'Expired. Relink' : 'Expiring. Relink'}
      </Text>
    </Row>
  );
}

function LinkedAccountRow({ target, subtitle }: { target: LinkTarget; subtitle?: string }): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const linking = useAccountLinking(target);
  const linkedAccount = useAppState((state) => findLinkedAccount(state.account, target));
  const isAvailable = useAppState((state) => isPlatformAvailable(state.account, target.platform));
  const willFailPost = useAppState((state) =>
    selectPostsNeedingRelink(state).some((post) => post.linkedAccountId === linkedAccount?.id),
  );
  const title = PLATFORM_NAMES[target.platform];
  const rowProps = { title, subtitle, leading: <PlatformIcon platform={target.platform} size={20} /> };

  async function startLinking(): Promise<void> {
    // A read-only brand can still relink, because its scheduled posts depend on the link.
    if (linkedAccount || (await requireWritableBrand(runtime, target.brandId))) await linking.startLinking();
  }

  if (linking.isLinking) return <ListRow {...rowProps} trailing={<ActivityIndicator color={colors.textSecondary} />} />;
  if (!linkedAccount && !isAvailable) return <ListRow {...rowProps} value="Not available yet" />;
  if (!linkedAccount) return <ListRow {...rowProps} value="Link" onPress={startLinking} />;

  const removeLink = async (): Promise<void> => {
    const outcome = await unlinkAccount(runtime, linkedAccount);
    if (outcome === 'failed') toast.error(`${title} is still linked. Check your connection and try again.`);
  };
  const openMenu = async (): Promise<void> => {
    const items = [
      { label: 'Relink', runAction: startLinking },
      { label: 'Unlink', isDestructive: true, runAction: removeLink },
    ];
    const item = await runtime.services.dialogs.chooseMenuItem(items, `${linkedAccount.handle} on ${title}`);
    await item?.runAction();
  };

  const isExpired = linkedAccount.status === 'expired';
  if (isExpired || willFailPost)
    return <ListRow {...rowProps} trailing={<RelinkLabel isExpired={isExpired} />} onPress={openMenu} />;
  return <ListRow {...rowProps} value={linkedAccount.handle} onPress={openMenu} />;
}

/** The active brand's account on each platform, then any account of a brand that this phone does not have. */
export function LinkedAccountList(): ReactNode {
  const { id: brandId, name: brandName } = useAppState(selectActiveBrand);
  const hasSeveralBrands = useAppState(({ brands }) => brands.size > 1);
  const otherPhoneAccounts = useAppState(
    ({ account, brands }) =>
      account?.linkedAccounts.filter((linkedAccount) => !brands.has(linkedAccount.brandId)) ?? [],
  );
  return (
    <GroupedList title={hasSeveralBrands ? `Linked accounts for ${brandName}` : 'Linked accounts'}>
      {platformSchema.options.map((platform) => (
        <LinkedAccountRow key={platform} target={{ brandId, platform }} />
      ))}
      {otherPhoneAccounts.map((linkedAccount) => (
        <LinkedAccountRow key={linkedAccount.id} target={linkedAccount} subtitle="Linked on another iPhone" />
      ))}
    </GroupedList>
  );
}
