import {useFormat} from '../../state/language';
import Notice from './Notice';

export default function FailureNotice({failure, children}) {
  const {title, advice} = useFormat().failure(failure);
  return (
    <Notice tone="error" title={title} message={advice}>
      {children}
    </Notice>
  );
}
