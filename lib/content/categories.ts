import categories from '@/content/categories.json';

export const categoryName = (id: string) =>
  categories.find((category) => category.id === id)?.name ?? id;
