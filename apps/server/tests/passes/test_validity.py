from datetime import UTC, datetime, timedelta

from hypothesis import example, given
from hypothesis import strategies as st

from kalitka.passes.models import GuestPass, PassState
from kalitka.passes.validity import WindowViolation, find_window_violation

NOW = datetime(2026, 3, 29, tzinfo=UTC)
WEEK = timedelta(days=7)
YEAR = timedelta(days=365)

allowed_durations = st.timedeltas(timedelta.resolution, WEEK)
non_negative_offsets = st.timedeltas(timedelta(), YEAR)


@given(non_negative_offsets, allowed_durations)
@example(timedelta(), WEEK)
def test_future_window_of_at_most_seven_days_is_accepted(delay, duration):
    assert find_window_violation(NOW + delay, NOW + delay + duration, NOW) is None


@given(st.timedeltas(WEEK + timedelta.resolution, YEAR))
def test_window_over_seven_days_is_too_long(duration):
    assert find_window_violation(NOW, NOW + duration, NOW) is WindowViolation.TOO_LONG


@given(non_negative_offsets)
def test_window_that_does_not_end_after_its_start_is_reversed(offset):
    assert find_window_violation(NOW, NOW - offset, NOW) is WindowViolation.REVERSED


@given(non_negative_offsets, allowed_durations)
def test_window_that_ends_by_now_has_ended(age, duration):
    assert find_window_violation(NOW - age - duration, NOW - age, NOW) is WindowViolation.ENDED


@given(allowed_durations, st.timedeltas(-2 * WEEK, 2 * WEEK))
@example(WEEK, timedelta())
@example(WEEK, WEEK)
def test_pass_is_valid_from_its_start_inclusive_to_its_end_exclusive(duration, elapsed):
    guest_pass = GuestPass(state=PassState.ACTIVE, valid_from=NOW, valid_to=NOW + duration)

    assert guest_pass.is_valid_at(NOW + elapsed) == (timedelta() <= elapsed < duration)
