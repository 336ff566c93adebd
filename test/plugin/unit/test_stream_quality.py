from dollyhand.core.stream.draw_quality import DrawQuality
from dollyhand.core.stream.frame_window import FrameWindow
from dollyhand.core.stream.link_quality import LinkQuality

BUDGET = 1 / 60
HD_PIXELS = 1280 * 720


def draw_frames(quality, get_cost, start_time=0):
    for index in range(600):
        quality.record_cost(
            get_cost(quality.is_fast, quality.get_scale(HD_PIXELS)), BUDGET, start_time + index * BUDGET
        )
    return quality.is_fast, quality.get_scale(HD_PIXELS)


def test_full_quality_is_kept_while_it_meets_the_rate():
    assert draw_frames(DrawQuality(), lambda *_: 0.015) == (False, 1)


def test_anti_aliasing_goes_before_size():
    assert draw_frames(DrawQuality(), lambda is_fast, _: 0.015 if is_fast else 0.1) == (True, 1)


def test_size_goes_only_as_far_as_needed():
    assert draw_frames(DrawQuality(), lambda _, scale: 0.025 * scale**2) == (True, 0.75)


def test_size_is_kept_when_a_smaller_picture_is_no_faster():
    assert draw_frames(DrawQuality(), lambda *_: 0.1) == (True, 1)


def test_full_quality_returns_when_the_scene_gets_lighter():
    quality = DrawQuality()
    draw_frames(quality, lambda _, scale: 0.1 * scale**2)

    assert draw_frames(quality, lambda *_: 0.004, start_time=10) == (False, 1)


def test_congestion_lowers_quality_before_size_and_both_come_back():
    link = LinkQuality("medium")
    steps = []
    for second, blocked_share in enumerate([0.9, 0.9, 0, 0, 0]):
        link.record_blocked_share(blocked_share, second)
        steps.append((link.quality, link.scale))

    assert steps == [("low", 1), ("low", 0.75), ("low", 1), ("medium", 1), ("medium", 1)]


def count_window_after_traffic(round_trip, fps):
    window = FrameWindow()
    for index in range(100):
        window.acknowledge_frame(window.add_frame(index / fps), index / fps + round_trip)
    count = 0
    while window.has_room():
        window.add_frame(0)
        count += 1
    return count


def test_window_covers_a_long_round_trip():
    assert count_window_after_traffic(round_trip=0.025, fps=60) == 5


def test_window_stays_small_on_a_narrow_link():
    assert count_window_after_traffic(round_trip=0.02, fps=15) == 2
