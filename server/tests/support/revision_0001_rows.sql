-- At least one row of each table. Maryam has blocked Omar, and Yusuf after their conversation.

INSERT INTO sign_in_codes (id, identifier_hash, code_hash, failed_attempt_count, is_used, created_at) VALUES
    ('00000000-0000-0000-0000-000000000001', '\x4b7e5b9187e9b08814fb5b47e31a815cb2f0deca38be94056eea879ae92e5dc3', '\x17ed1047be48460ef4e2247c610597541b2fed9a9f44a7840c2177feeb416335', 0, false, '2026-06-15T12:00:00+00:00');

INSERT INTO users (id, auth_uid, role, phone_or_email, status, language, created_at, display_name, premium_until) VALUES
    ('00000000-0000-0000-0000-000000000002', 'omar', 'candidate', 'omar@example.com', 'active', 'en', '2026-06-15T12:00:00+00:00', NULL, NULL),
    ('00000000-0000-0000-0000-000000000003', 'yusuf', 'candidate', 'yusuf@example.com', 'active', 'en', '2026-06-15T12:00:00+00:00', NULL, NULL),
    ('00000000-0000-0000-0000-000000000004', 'imran', 'guardian', 'imran@example.com', 'active', 'en', '2026-06-15T12:00:00+00:00', 'Imran Siddiqui', NULL),
    ('00000000-0000-0000-0000-000000000005', 'maryam', 'candidate', 'maryam@example.com', 'active', 'en', '2026-06-15T12:00:00+00:00', NULL, '2026-07-15T12:00:00+00:00');

INSERT INTO auth_sessions (id, user_id, last_used_at) VALUES
    ('00000000-0000-0000-0000-000000000006', '00000000-0000-0000-0000-000000000005', '2026-06-15T12:00:00+00:00');

INSERT INTO invite_code_attempts (id, guardian_id, created_at) VALUES
    ('00000000-0000-0000-0000-000000000007', '00000000-0000-0000-0000-000000000004', '2026-06-15T12:00:00+00:00');

INSERT INTO notification_preferences (id, user_id, category, is_enabled) VALUES
    ('00000000-0000-0000-0000-000000000008', '00000000-0000-0000-0000-000000000005', 'messages', false);

INSERT INTO profiles (id, user_id, display_name, gender, dob, country, city, sect, prayer, beard, marital_history, value_mask, value_count, education, occupation, about, pref_age_min, pref_age_max, pref_countries, completed_steps, verification, first_verified_at, last_verified_name, photo_visibility, locked, guardian_chat_access, account_status, last_active_at, updated_by, updated_at, hijab) VALUES
    ('00000000-0000-0000-0000-000000000009', '00000000-0000-0000-0000-000000000002', 'Omar', 'male', '1998-01-01', 'GB', 'Manchester', 'sunni', 'always', 'trimmed', 'never', 65569, 3, 'Degree', 'Pharmacist', 'About', 24, 34, '{}', 4, 'verified', '2026-06-15T12:00:00+00:00', 'Omar', 'accepted', false, false, 'active', '2026-06-15T12:00:00+00:00', '00000000-0000-0000-0000-000000000002', '2026-06-15T12:00:00+00:00', NULL),
    ('00000000-0000-0000-0000-000000000010', '00000000-0000-0000-0000-000000000003', 'Yusuf', 'male', '1998-01-01', 'GB', 'Manchester', 'sunni', 'always', 'trimmed', 'never', 65569, 3, 'Degree', 'Pharmacist', 'About', 24, 34, '{}', 4, 'verified', '2026-06-15T12:00:00+00:00', 'Yusuf', 'accepted', false, false, 'active', '2026-06-15T12:00:00+00:00', '00000000-0000-0000-0000-000000000003', '2026-06-15T12:00:00+00:00', NULL),
    ('00000000-0000-0000-0000-000000000011', '00000000-0000-0000-0000-000000000005', 'Maryam', 'female', '1998-01-01', 'GB', 'Manchester', 'sunni', 'always', NULL, 'never', 65569, 3, 'Degree', 'Pharmacist', 'About', 24, 34, '{}', 4, 'verified', '2026-06-15T12:00:00+00:00', 'Maryam', 'accepted', false, false, 'active', '2026-06-15T12:00:00+00:00', '00000000-0000-0000-0000-000000000005', '2026-06-15T12:00:00+00:00', 'hijab');

INSERT INTO purchases (id, user_id, store, status, provider_ref, amount_minor, currency, period_end, next_check_at, created_at) VALUES
    ('00000000-0000-0000-0000-000000000012', '00000000-0000-0000-0000-000000000005', 'app_store', 'paid', 'fake-active:00000000-0000-0000-0000-000000000005', 999, 'GBP', '2026-07-15T12:00:00+00:00', '2026-06-15T12:00:00+00:00', '2026-06-15T12:00:00+00:00');

INSERT INTO reports (id, reporter_user_id, target_profile_id, client_id, reason, text, status, created_at) VALUES
    ('00000000-0000-0000-0000-000000000013', '00000000-0000-0000-0000-000000000005', '00000000-0000-0000-0000-000000000010', '57bfb797f1614ea7ad69ebd027be7f5a', 'abusive', 'He asked me for money.', 'open', '2026-06-15T12:00:00+00:00');

INSERT INTO blocks (id, blocker_profile_id, blocked_profile_id, blocked_name, created_at) VALUES
    ('00000000-0000-0000-0000-000000000014', '00000000-0000-0000-0000-000000000011', '00000000-0000-0000-0000-000000000010', 'Yusuf', '2026-06-15T12:00:00+00:00'),
    ('00000000-0000-0000-0000-000000000015', '00000000-0000-0000-0000-000000000011', '00000000-0000-0000-0000-000000000009', 'Omar', '2026-06-15T12:00:00+00:00');

INSERT INTO guardian_activities (id, profile_id, guardian_id, action, changed_fields, created_at) VALUES
    ('00000000-0000-0000-0000-000000000016', '00000000-0000-0000-0000-000000000011', '00000000-0000-0000-0000-000000000004', 'profile_edited', '{city}', '2026-06-15T12:00:00+00:00');

INSERT INTO guardian_links (id, candidate_id, guardian_id, code, expires_at, status, relationship, linked_at) VALUES
    ('00000000-0000-0000-0000-000000000017', '00000000-0000-0000-0000-000000000011', '00000000-0000-0000-0000-000000000004', 'D965DA93', '2026-06-15T12:00:00+00:00', 'active', 'father', '2026-06-15T12:00:00+00:00');

INSERT INTO interests (id, from_profile_id, to_profile_id, sent_by_user_id, is_sent_by_guardian, client_id, note, status, created_at, expires_at, responded_at) VALUES
    ('00000000-0000-0000-0000-000000000018', '00000000-0000-0000-0000-000000000010', '00000000-0000-0000-0000-000000000011', '00000000-0000-0000-0000-000000000003', false, '80e3f4c730974dcb8e81dc96ad2b17dd', '', 'accepted', '2026-06-15T12:00:00+00:00', '2026-07-15T12:00:00+00:00', '2026-06-15T12:00:00+00:00');

INSERT INTO notifications (id, user_id, kind, profile_id, guardian_id, created_at) VALUES
    ('00000000-0000-0000-0000-000000000019', '00000000-0000-0000-0000-000000000005', 'guardian_linked', '00000000-0000-0000-0000-000000000011', '00000000-0000-0000-0000-000000000004', '2026-06-15T12:00:00+00:00');

INSERT INTO photo_requests (id, from_profile_id, to_profile_id, status, created_at, responded_at) VALUES
    ('00000000-0000-0000-0000-000000000020', '00000000-0000-0000-0000-000000000009', '00000000-0000-0000-0000-000000000011', 'denied', '2026-06-15T12:00:00+00:00', '2026-06-15T12:00:00+00:00');

INSERT INTO photos (id, profile_id, storage_key, card_storage_key, "order", created_at) VALUES
    ('00000000-0000-0000-0000-000000000021', '00000000-0000-0000-0000-000000000011', 'd320dc3e352b4593905611f50f938699', '1d97fa7908d140d6be00737c994c3479', 0, '2026-06-15T12:00:00+00:00');

INSERT INTO shortlist_entries (id, profile_id, listed_profile_id, added_by_user_id, created_at) VALUES
    ('00000000-0000-0000-0000-000000000022', '00000000-0000-0000-0000-000000000010', '00000000-0000-0000-0000-000000000011', '00000000-0000-0000-0000-000000000003', '2026-06-15T12:00:00+00:00');

INSERT INTO socket_connections (id, socket_id, auth_session_id) VALUES
    ('00000000-0000-0000-0000-000000000023', 'socket', '00000000-0000-0000-0000-000000000006');

INSERT INTO verification_submissions (id, profile_id, id_image_key, selfie_key, status, submitted_at) VALUES
    ('00000000-0000-0000-0000-000000000024', '00000000-0000-0000-0000-000000000009', '230194925e7e408da91616a4d8140427', 'd5cf9333d24c47f9853fe8186245a3fd', 'pending', '2026-06-15T12:00:00+00:00');

INSERT INTO audit_records (id, action, member_user_id, submission_id, created_at) VALUES
    ('00000000-0000-0000-0000-000000000025', 'id_image_viewed', '00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000024', '2026-06-15T12:00:00+00:00');

INSERT INTO conversations (id, interest_id, profile_a_id, profile_b_id, closed, last_sequence_number, last_activity_at) VALUES
    ('00000000-0000-0000-0000-000000000026', '00000000-0000-0000-0000-000000000018', '00000000-0000-0000-0000-000000000010', '00000000-0000-0000-0000-000000000011', true, 1, '2026-06-15T12:00:00+00:00');

INSERT INTO messages (id, conversation_id, sender_user_id, sequence_number, kind, client_id, body, sent_at) VALUES
    ('00000000-0000-0000-0000-000000000027', '00000000-0000-0000-0000-000000000026', '00000000-0000-0000-0000-000000000003', 1, 'text', 'e4dadfb912824627a8154809f5105694', 'السلام عليكم', '2026-06-15T12:00:00+00:00');

INSERT INTO reported_messages (id, report_id, message_id) VALUES
    ('00000000-0000-0000-0000-000000000028', '00000000-0000-0000-0000-000000000013', '00000000-0000-0000-0000-000000000027');
