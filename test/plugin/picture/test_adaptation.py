import pytest

from support.client import Credentials
from support.phone import Phone
from support.waiting import wait_until


def overload_stream(blender, phone):
    """Move the camera in a scene too slow for the rate, until anti-aliasing is given up."""
    blender.slow_down_frame_changes(0.05)
    phone.configure()
    phone.send("transport", action="play")
    wait_until(lambda: blender.get_anti_aliasing() == "OFF")


def test_anti_aliasing_returns_when_the_camera_rests(blender, phone):
    overload_stream(blender, phone)

    phone.send("transport", action="pause")

    assert wait_until(lambda: blender.get_anti_aliasing() == "8")


def test_view_settings_are_put_back_on_disconnect(blender, phone):
    expected = blender.dump_view_settings()
    phone.configure()
    phone.send("focus", t=phone.time, distance=3, fStop=2)
    wait_until(lambda: any(settings[-1] for settings in blender.dump_view_settings()))

    phone.close()

    assert wait_until(lambda: blender.dump_view_settings() == expected)


def test_view_settings_never_reach_a_saved_file(blender, phone, tmp_path):
    expected = blender.dump_view_settings()
    overload_stream(blender, phone)

    blender.save_file(tmp_path / "shot.blend")
    phone.close()
    wait_until(lambda: blender.get_status_text() == "Waiting for a phone")
    blender.open_file(tmp_path / "shot.blend")

    assert blender.dump_view_settings() == expected


def test_borrowed_workspace_is_handed_back_when_the_artist_opens_it(blender, phone):
    expected = blender.dump_view_settings("Animation")
    phone.configure()
    phone.receive("frame")

    assert blender.dump_view_settings("Animation") != expected

    blender.switch_workspace("Animation")

    assert wait_until(lambda: blender.dump_view_settings("Animation") == expected)


@pytest.mark.parametrize("is_saved_by_hand", [False, True], ids=["saved on quitting", "saved by hand"])
def test_anti_aliasing_never_reaches_saved_preferences(launch_blender, is_saved_by_hand):
    blender = launch_blender()
    with Phone(Credentials.from_url(blender.install_and_start())) as phone:
        overload_stream(blender, phone)
        blender.change_unrelated_preference()
        if is_saved_by_hand:
            blender.run_operator("wm.save_userpref")
        assert blender.quit() == 0

    assert launch_blender().get_anti_aliasing() == "8"
