import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { HomeTile } from './HomeTile';
import { useTileStatuses } from './useTileStatuses';

export function HomeTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useAccount();
  const statuses = useTileStatuses();
  const getTexts = (key: keyof typeof statuses) => ({
    title: t(`home.tiles.${key}`),
    status: statuses[key],
  });
  return (
    <Row isWrapping style={{ alignItems: 'stretch' }}>
      <HomeTile
        isWide
        icon={MessageCircleQuestionMark}
        {...getTexts('assistant')}
        onPress={() => navigation.navigate('Assistant')}
      />
      <HomeTile
        icon={BookOpen}
        {...getTexts('protocols')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Protocols' })}
      />
      <HomeTile
        icon={Syringe}
        {...getTexts('dosing')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Dosing' })}
      />
      <HomeTile
        icon={Hospital}
        {...getTexts('hospitals')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Hospitals' })}
      />
      <HomeTile
        icon={CalendarDays}
        {...getTexts('shifts')}
        onPress={() => navigation.navigate('Shifts')}
      />
      <HomeTile
        icon={FileText}
        {...getTexts('narrative')}
        onPress={() => navigation.navigate('Narrative')}
      />
      <HomeTile
        icon={Award}
        {...getTexts('certifications')}
        onPress={() => navigation.navigate('Certifications')}
      />
      {isAdmin && (
        <HomeTile
          isWide
          icon={ShieldCheck}
          {...getTexts('admin')}
          onPress={() => navigation.navigate('AdminConsole')}
        />
      )}
    </Row>
  );
}
