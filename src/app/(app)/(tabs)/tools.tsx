import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { ToolGrid } from '@/components/tools/tool-grid';
import { ToolSearchField } from '@/components/tools/tool-search-field';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { TabScreen } from '@/components/ui/tab-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { searchTools } from '@/lib/tools/catalog';

export default function ToolsScreen() {
  const locale = useLocale();
  const { t } = locale;
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const tools = searchTools(query ?? '', locale);

  return (
    <TabScreen
      title={t('common.tabs.tools')}
      actions={
        <IconButton
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'tools.search.close' : 'tools.search.label')}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      }
      subheader={isSearching && <ToolSearchField query={query} onChange={setQuery} />}
    >
      <ToolGrid tools={tools} />
      {tools.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('tools.search.emptyTitle')}
          description={t('tools.search.emptyDescription')}
        >
          <Button
            label={t('tools.search.showAll')}
            variant="secondary"
            onPress={() => setQuery(null)}
          />
        </EmptyState>
      )}
    </TabScreen>
  );
}
