import { supportRequestSchema, type SupportRequest } from '@dayfarer/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { useWorkspace } from '@/shared/sync';
import { useLeaveGuard } from '@/shared/ui/useLeaveGuard';

interface SupportForm {
  control: Control<SupportRequest>;
  sending: UseMutationResult<void, Error, SupportRequest>;
  submit: () => void;
}

export function useSupportForm(): SupportForm {
  const { api } = useWorkspace();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(supportRequestSchema),
    defaultValues: { subject: '', message: '' },
  });
  const sending = useMutation({
    mutationFn: (data: SupportRequest) =>
      api.send({ method: 'POST', url: '/support-requests', data }),
  });
  useLeaveGuard(formState.isDirty && !sending.isSuccess);
  return { control, sending, submit: handleSubmit((request) => sending.mutate(request)) };
}
