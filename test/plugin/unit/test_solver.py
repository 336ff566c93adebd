import numpy as np
import pytest
from hypothesis import given, strategies
from scipy.spatial.transform import Rotation, Slerp

from dollyhand.core.geometry import measure_angle
from dollyhand.core.takes.resampling import interpolate_rotations
from dollyhand.core.takes.smoothing import smooth_values
from dollyhand.core.takes.solver import solve_transform
from support.smoothing_quality import compare_with_stabilizer
from support.traces import load_traces

VECTORS = strategies.tuples(*[strategies.floats(-3, 3)] * 3).map(np.array)
TRANSFORMS = strategies.fixed_dictionaries(
    {"position": VECTORS, "rotation": VECTORS.map(lambda vector: Rotation.from_rotvec(vector).as_quat())}
)


def assert_same_transform(actual, expected):
    assert actual["position"] == pytest.approx(expected["position"], abs=1e-9)
    assert measure_angle(actual["rotation"], expected["rotation"]) < 1e-9


@given(origin=TRANSFORMS, base=TRANSFORMS)
def test_offset_of_a_still_phone_is_the_base(origin, base):
    assert_same_transform(solve_transform(origin, None, origin, base), base)


@given(phone=TRANSFORMS, origin=TRANSFORMS)
def test_offset_on_a_still_camera_equals_replacing(phone, origin):
    assert_same_transform(
        solve_transform(phone, None, origin, origin), solve_transform(phone, None, origin, None)
    )


@given(first=VECTORS, turn=VECTORS, fraction=strategies.floats(0, 1))
def test_rotations_are_slerped_whatever_their_signs(first, turn, fraction):
    start = Rotation.from_rotvec(first)
    ends = Rotation.concatenate([start, start * Rotation.from_rotvec(turn / 2)])

    [actual] = interpolate_rotations(np.array([fraction]), np.array([0, 1]), ends.as_quat() * [[1], [-1]])

    assert measure_angle(actual, Slerp([0, 1], ends)(fraction).as_quat()) < 1e-6


@given(rows=strategies.lists(VECTORS, min_size=1).map(np.array), strength=strategies.floats(0, 100))
def test_smoothing_pins_the_ends(rows, strength):
    assert smooth_values(rows, 72, strength)[[0, -1]] == pytest.approx(rows[[0, -1]], abs=1e-9)


@pytest.mark.parametrize("trace", load_traces(), ids=lambda trace: trace.name)
def test_smoothing_beats_the_live_stabilizer(trace):
    ratios = compare_with_stabilizer(trace, strength=90)

    assert min(ratios["position shake"], ratios["rotation shake"]) >= 3
    assert ratios["position error"] >= 4
    assert ratios["rotation error"] >= 2
