import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, useConfirm } from '../../components';
import { showSaveError } from '../../hooks/errorMessages';
import { useAccount } from '../../hooks/useAccount';
import { useAgencyActions } from '../../hooks/useAgencyAdmin';
import type { Member } from '../../services/api/generated';

interface Props {
  member: Member;
  isLastAdmin: boolean;
  onClose: () => void;
}

export function MemberSheet({ member, isLastAdmin, onClose }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { userId } = useAccount();
  const { setRole, removeMember, isPending } = useAgencyActions();
  const { email } = member;
  const nextRole = member.role === 'admin' ? 'provider' : 'admin';

  async function confirmRoleChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('agencyAdmin.members.roleQuestion', { email }),
      message: t(
        isLastAdmin
          ? 'account.agency.lastAdmin'
          : `agencyAdmin.members.${nextRole}Message`,
      ),
      confirmLabel: t('agencyAdmin.members.changeRole'),
      isDestructive: isLastAdmin,
    });
    if (isConfirmed) {
      await setRole(member, nextRole).then(onClose, showSaveError);
    }
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('agencyAdmin.members.removeQuestion', { email }),
      message: t('agencyAdmin.members.removeMessage'),
      confirmLabel: t('agencyAdmin.members.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(member).then(onClose, showSaveError);
    }
  }

  return (
    <Sheet
      title={t(`settings.roles.${member.role}`)}
      subtitle={email}
      onClose={onClose}>
      <Button
        variant="secondary"
        icon={ShieldCheck}
        label={t(
          nextRole === 'admin'
            ? 'agencyAdmin.members.makeAdmin'
            : 'agencyAdmin.members.makeProvider',
        )}
        isDisabled={isPending}
        onPress={confirmRoleChange}
      />
      {member.id !== userId && (
        <Button
          variant="destructive"
          icon={UserRoundMinus}
          label={t('agencyAdmin.members.remove')}
          isDisabled={isPending}
          onPress={confirmRemoval}
        />
      )}
    </Sheet>
  );
}
