import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenLink } from '@/hooks/useOpenLink';
import { getPhoneUrl } from '@/lib/links';
import type { AppSection, TaskAction } from '@/lib/types/taskTemplate';

/**
 * Returns the handler of a task's buttons. A tab lies under the task's form, so opening one goes
 * through `saveAndNavigate`. Every other screen opens on top of the form.
 */
export function useTaskAction(
  saveAndNavigate: (navigate: () => void) => void,
): (action: TaskAction) => void {
  const navigation = useAppNavigation();
  const openLink = useOpenLink();

  function openSection(section: AppSection): void {
    if (section === 'Expenses' || section === 'Vendors' || section === 'Documents') {
      saveAndNavigate(() => navigation.popTo('Tabs', { screen: section }));
    } else {
      navigation.navigate(section);
    }
  }

  return (action) => {
    switch (action.type) {
      case 'call':
        return openLink({ kind: 'phone', url: getPhoneUrl(action.phone), text: action.phone });
      case 'article':
        return navigation.navigate('Article', { articleId: action.articleId });
      case 'section':
        return openSection(action.section);
    }
  };
}
