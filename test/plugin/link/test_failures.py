import psutil

from support.assertions import approximately
from support.blender_process import CAMERA
from support.client import Credentials
from support.phone import Phone
from support.scenes import record_constant_x
from support.waiting import wait_until


def test_interrupted_take_is_committed_up_to_the_last_pose(blender, connect_phone, phone):
    blender.insert_keys(CAMERA, "location", 0, [(1060, 0)])
    phone.start_take()
    phone.perform_move(2)
    phone.close()

    take = connect_phone(phone.credentials).receive("take")

    assert (take["startFrame"], take["endFrame"], take["ended"]) == (1001, 1049, "interrupted")
    assert list(blender.read_keys()) == [*range(1001, 1050), 1060]


def test_take_is_confirmed_on_each_connection_until_acknowledged(connect_phone, phone):
    phone.start_take()
    phone.perform_move(1)
    phone.synchronize()
    connect_phone(phone.credentials).receive("take")
    third = connect_phone(phone.credentials)
    third.send("take-ack", takeId=third.receive("take")["takeId"])
    third.synchronize()

    fourth = connect_phone(phone.credentials)
    fourth.synchronize()

    assert (fourth.list_messages("take"), fourth.get_latest("playback")["recording"]) == ([], False)


def test_exception_in_one_handler_does_not_stop_the_next_message(blender, phone):
    blender.fail_next_focus_pick()

    phone.send("pick-focus", x=0.5, y=0.5)
    phone.send("transport", action="scrub", frame=1100)

    assert "injected" in phone.receive("error", code="internal")["message"]
    assert phone.receive("playback", frame=1100)


def test_dead_helper_restarts_on_its_port_and_the_take_is_kept(blender, connect_phone, phone):
    phone.start_take()
    phone.perform_move(1)
    phone.synchronize()
    url = blender.get_pairing_url()

    blender.find_helpers()[0].kill()
    wait_until(lambda: blender.get_pairing_url() not in (url, ""))

    assert connect_phone(phone.credentials).receive("take")["endFrame"] == 1025


def test_frozen_blender_is_reported_busy_and_loses_no_pose(blender, phone):
    phone.start_take()
    phone.synchronize()
    blender.freeze_soon(3.5)

    phone.receive("heartbeat", busy=True)
    phone.perform_move(2, lambda seconds: (seconds**2, 0, 0))
    phone.stop_take()

    assert blender.read_keys() == approximately({1001 + index: (index / 24) ** 2 for index in range(49)})


def test_unsaved_takes_are_recovered_after_blender_is_killed(launch_blender, tmp_path):
    blender = launch_blender()
    with Phone(Credentials.from_url(blender.install_and_start())) as phone:
        record_constant_x(phone, 1, 1001, 1010)
        blender.save_file(tmp_path / "shot.blend")
        unsaved = record_constant_x(phone, 2, 1011, 1020)
        blender.save_file(tmp_path / "copy.blend", copy=True)
        phone.start_take(frame=1021)
        phone.synchronize()
        blender.freeze_soon(60)
        phone.receive("heartbeat", busy=True)
        phone.perform_move(1, lambda _: (3, 0, 0))
        phone.receive("heartbeat", t=phone.time)
        [helper] = blender.find_helpers()
        blender.process.kill()
        wait_until(lambda: not helper.is_running() or helper.status() == psutil.STATUS_ZOMBIE)
    assert list(blender.temporary_directory.glob("dollyhand*")) == []

    reopened = launch_blender()
    reopened.set_addon_enabled(True)
    reopened.open_file(tmp_path / "shot.blend")
    assert reopened.list_recoverable_takes() == [unsaved["takeId"], phone.take_id]
    for take_id in reopened.list_recoverable_takes():
        reopened.run_operator("dollyhand.recover_take", take_id=take_id)

    assert list(reopened.read_keys().values()) == [1] * 10 + [2] * 10 + [3] * 25
