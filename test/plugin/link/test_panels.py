from support.client import Client, Credentials
from support.phone import Phone
from support.waiting import wait_until


def test_every_state_of_the_panels_draws(launch_blender, tmp_path):
    blender = launch_blender()
    credentials = Credentials.from_url(blender.install_and_start())
    blender.show_sidebar()
    blender.save_pairing_code(tmp_path / "code.jpg")
    with Client(Credentials(credentials.port, None)) as stranger:
        stranger.authenticate()
        wait_until(blender.get_approval)
        blender.redraw_window()
    with Phone(credentials) as phone:
        phone.record_take(0.5)
        phone.record_take(0.5)
        blender.run_operator("ed.undo")
        blender.redraw_window()
    blender.set_scripts([{"path": __file__}])
    blender.show_addon_preferences()
    blender.run_operator("dollyhand.stop")
    blender.redraw_window()

    assert "Traceback" not in blender.log_path.read_text()
