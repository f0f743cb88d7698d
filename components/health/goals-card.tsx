import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/use-now';
import { useUnits } from '@/src/store/account/current';
import { formatMetric, kindName } from '@/src/store/health/amounts';
import { useGoalProgress } from '@/src/store/health/goals';
import { logGlass } from '@/src/store/health/readings';
import { Button, Card, Column, Icon, Loaded, Press, ProgressBar, Row, Section, Text } from '../ui';
import { KIND_LOOK } from './kind-look';

export function GoalsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const system = useUnits();
  const progress = useGoalProgress(useToday());
  const edit = { title: t('common.edit'), label: t('health.goals.edit'), onPress: () => navigation.navigate('Goals') };
  return (
    <Section title={t('health.goals.title')} icon="flag" action={edit}>
      <Loaded query={progress}>
        {(goals) => (
          <Card>
            {goals.map(({ kind, done, goal }) => {
              const amounts = t('health.goals.progress', {
                done: formatMetric(kind, done, system),
                goal: formatMetric(kind, goal, system),
              });
              const isMet = done >= goal - 0.01;
              return (
                <Press
                  key={kind}
                  label={`${kindName(kind)}: ${amounts}`}
                  onPress={() => navigation.navigate('Trend', { kind })}
                >
                  <Column>
                    <Row>
                      <Icon
                        name={isMet ? 'checkmark-circle' : KIND_LOOK[kind].icon}
                        size={18}
                        tone={isMet ? 'success' : 'accent'}
                      />
                      <Column grow>
                        <Text variant="label">{kindName(kind)}</Text>
                      </Column>
                      <Text variant="caption" tone="muted">
                        {amounts}
                      </Text>
                    </Row>
                    <ProgressBar label={kindName(kind)} fraction={done / goal} tone={isMet ? 'success' : 'accent'} />
                  </Column>
                </Press>
              );
            })}
            <Button icon="water" title={t('health.glass')} onPress={logGlass} />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
