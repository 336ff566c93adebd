from contextlib import ExitStack
from dataclasses import replace

import pytest
from websockets.exceptions import InvalidStatus

from support.client import Client, Credentials
from support.waiting import wait_until


@pytest.fixture
def code(blender):
    return Credentials.from_url(blender.get_pairing_url())


def authenticate_and_get_refusal(credentials):
    with Client(credentials) as client:
        client.authenticate()
        return client.receive("refused")["reason"]


def answer_approval(blender, client, allow):
    client.authenticate()
    pending_code = client.receive("pending")["code"]
    assert wait_until(blender.get_approval) == {"phoneName": "Test phone", "code": pending_code}
    blender.run_operator("dollyhand.answer_approval", code=pending_code, allow=allow)


def test_welcome_is_followed_by_the_scene_in_order(phone):
    expected = ["challenge", "welcome", "scene", "cameras", "scripts", "playback", "origin"]

    assert [message["type"] for message in phone.messages if message["type"] != "heartbeat"][:7] == expected


def test_status_follows_the_phone(blender, phone):
    assert blender.get_status_text() == "Connected to Test phone"

    phone.start_take()

    assert wait_until(lambda: blender.get_status_text() == "Recording from Test phone")


def test_unpaired_command_reveals_nothing(code):
    with Client(code) as client:
        client.send("run-script", runId="1", id="any")

        assert client.closed.wait(5)
        assert client.messages == [{"type": "refused", "reason": "unpaired"}]


def test_wrong_key_is_refused(code):
    assert authenticate_and_get_refusal(replace(code, key="00" * 16)) == "unpaired"


def test_replayed_proof_is_refused(code):
    with Client(code) as first:
        proof = first.authenticate()
        first.receive("welcome")

    with Client(code) as replay:
        replay.send_hello()
        replay.send("auth", proof=proof)

        assert replay.receive("refused")["reason"] == "unpaired"


def test_used_code_is_refused_for_a_second_phone(phone):
    phone.close()

    assert authenticate_and_get_refusal(replace(phone.credentials, phone_id="other")) == "unpaired"


def test_second_phone_is_refused_without_using_up_the_code(blender, phone):
    url = blender.get_pairing_url()

    assert authenticate_and_get_refusal(Credentials.from_url(url)) == "busy"
    assert blender.get_pairing_url() == url


def test_same_phone_replaces_its_stale_socket(connect_phone, phone):
    second = connect_phone(phone.credentials)

    assert phone.closed.wait(5)
    assert second.origin["epoch"] > phone.origin["epoch"]


def test_other_major_version_is_refused(code):
    with Client(code) as client:
        client.send("hello", protocolVersion=2)

        assert client.receive("refused")["reason"] == "version"


def test_approved_phone_needs_no_second_approval(blender, connect_phone, code):
    with Client(replace(code, key=None)) as client:
        answer_approval(blender, client, allow=True)
        key = client.receive("welcome")["key"]

    assert "key" not in connect_phone(replace(code, key=key)).get_latest("welcome")


def test_denied_phone_is_refused(blender, code):
    with Client(replace(code, key=None)) as client:
        answer_approval(blender, client, allow=False)

        assert client.receive("refused")["reason"] == "denied"


def test_one_approval_is_asked_at_a_time(code):
    with Client(replace(code, key=None)) as first:
        first.authenticate()
        first.receive("pending")

        assert authenticate_and_get_refusal(Credentials(code.port, None)) == "busy"


def test_eight_sockets_may_wait_five_seconds_and_an_approval_longer(blender, code):
    with ExitStack() as clients:
        approving, *silent = [clients.enter_context(Client(replace(code, key=None))) for _ in range(8)]
        approving.authenticate()
        pending_code = approving.receive("pending")["code"]

        assert clients.enter_context(Client(code)).receive("refused")["reason"] == "busy"
        assert {client.receive("refused")["reason"] for client in silent} == {"expired"}
        blender.run_operator("dollyhand.answer_approval", code=pending_code, allow=True)
        assert approving.receive("welcome")


def test_revoked_phone_is_disconnected_and_refused(blender, phone):
    blender.run_operator("dollyhand.revoke_phone", phone_id=phone.credentials.phone_id)

    assert phone.closed.wait(5)
    assert authenticate_and_get_refusal(phone.credentials) == "unpaired"


def test_web_page_gets_403(code):
    with pytest.raises(InvalidStatus, match="403"):
        Client(code, origin="https://example.test")


def test_keys_are_in_no_blend_file_or_log(blender, phone, tmp_path):
    keys = [phone.credentials.key, Credentials.from_url(blender.get_pairing_url()).key]
    phone.record_take(0.5)
    blender.run_operator("wm.save_as_mainfile", filepath=tmp_path / "shot.blend", compress=False)

    written = (tmp_path / "shot.blend").read_bytes() + blender.log_path.read_bytes()
    written += blender.get_diagnostic_log().encode()

    assert b"Test phone connected" in written
    assert [key for key in keys if key.encode() in written] == []


def test_silent_phone_is_dropped(phone):
    phone.sends_heartbeats = False

    assert phone.closed.wait(10)
