export { CommentsScreen as default } from '@/features/comments/comments-screen';
