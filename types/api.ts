// The generator writes types and endpoints to one file. This exposes the types to every layer.
export type * from '@/store/api/generatedApi';
