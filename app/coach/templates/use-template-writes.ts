import { useAccount } from '@/context/account';
import type { Template, TemplateDetails } from '@/domain/training/template';
import { draftNameOf } from '../builder/source';

interface TemplateWrites {
  put(id: string, details: TemplateDetails): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Each updates the cached list before it resolves, so the next screen never shows the old one. */
export function useTemplateWrites(): TemplateWrites {
  const { api, queries, store } = useAccount();

  async function replace(id: string, added: Template[]): Promise<void> {
    const queryKey = ['plan-templates'];
    await queries.cancelQueries({ queryKey });
    queries.setQueryData<Template[]>(queryKey, (held) =>
      held?.filter((template) => template.id !== id).concat(added),
    );
    void queries.invalidateQueries({ queryKey });
  }

  return {
    put: async (id, details) =>
      replace(id, [await api.request<Template>('PUT', `/plan-templates/${id}`, details)]),
    async remove(id) {
      await api.request('DELETE', `/plan-templates/${id}`);
      await store.changeDraft(draftNameOf({ templateId: id }), () => undefined);
      await replace(id, []);
    },
  };
}
