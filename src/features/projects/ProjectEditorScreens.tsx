import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { findProject } from '@/domain/tasks/projects';
import { NotFoundScreen } from '@/shared/layouts/NotFoundScreen';
import { useAppState } from '@/shared/store/RuntimeContext';

import { ProjectEditor } from './ProjectEditor';

export function NewProjectScreen() {
  return <ProjectEditor />;
}

export function EditProjectScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, so that the form stays on screen while it closes after Delete.
  const [project] = useState(useAppState(({ data }) => findProject(data.projects, id)));
  return project ? <ProjectEditor project={project} /> : <NotFoundScreen />;
}
