import candidate from '../../assets/images/illustrations/role-candidate.webp';
import guardian from '../../assets/images/illustrations/role-guardian.webp';

export const roleImages = { candidate, guardian };
