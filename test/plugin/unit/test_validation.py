import json
import math
import zipfile
from contextlib import suppress

import pytest
from hypothesis import given, settings, strategies

from dollyhand.link.messages import InvalidMessageError
from dollyhand.link.traffic_limits import RateLimit
from dollyhand.link.validation import MessageValidator, parse_message
from support.blender_process import ZIP_PATH

VALID_MESSAGES = [
    {
        "type": "pose",
        "t": 1,
        "pos": [0, 0, 0],
        "quat": [0, 0, 0, 1],
        "epoch": 1,
        "raw": {"pos": [0, 0, 0], "quat": [0, 0, 0, 1]},
    },
    {
        "type": "record",
        "action": "start",
        "takeId": "a",
        "t": 1,
        "keyPolicy": "replaceRange",
        "channels": ["focal"],
    },
    {"type": "transport", "action": "scrub", "frame": 10},
    {"type": "set-range", "range": {"inFrame": 1, "outFrame": 2}},
]
JSON_VALUES = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.floats()
    | strategies.integers()
    | strategies.text(),
    lambda values: strategies.lists(values, max_size=4) | strategies.dictionaries(strategies.text(), values),
    max_leaves=6,
)


@pytest.fixture(scope="module")
def validator():
    return MessageValidator(
        json.loads(zipfile.ZipFile(ZIP_PATH).read("dollyhand/link/app-messages.schema.json"))
    )


@pytest.mark.parametrize("message", VALID_MESSAGES, ids=lambda message: message["type"])
def test_valid_message_loses_only_its_unknown_fields(validator, message):
    assert validator.validate_message({**message, "journal": "../elsewhere"}) == message


@settings(max_examples=400)
@given(message=strategies.sampled_from(VALID_MESSAGES), index=strategies.integers(0, 5), value=JSON_VALUES)
def test_any_value_in_any_field_is_refused_or_finite(validator, message, index, value):
    text = json.dumps({**message, list(message)[index % len(message)]: value})

    with suppress(InvalidMessageError):
        assert json.dumps(validator.validate_message(parse_message(text)), allow_nan=False)


@pytest.mark.parametrize(("rate", "is_admitted"), [(1000, True), (1200, False), (math.inf, False)])
def test_a_thousand_messages_a_second_can_be_sustained(rate, is_admitted):
    limit = RateLimit(0)

    assert all(limit.admit_message(index / rate) for index in range(60_000)) == is_admitted
