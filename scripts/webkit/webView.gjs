// A one-pixel WebKitGTK view, set up as react-native-webview sets up its own. Runs under gjs.
// Each line of input is run in the page, and each of the page's messages is printed as a line.
imports.gi.versions.Gtk = '3.0';
imports.gi.versions.WebKit2 = '4.1';
const { Gio, GLib, Gtk, WebKit2 } = imports.gi;

Gtk.init(null);

const content = new WebKit2.UserContentManager();
content.register_script_message_handler('app');
content.connect('script-message-received::app', (_, message) => print(message.get_js_value().to_string()));
content.add_script(
  new WebKit2.UserScript(
    'window.ReactNativeWebView = { postMessage: (json) => webkit.messageHandlers.app.postMessage(json) }',
    WebKit2.UserContentInjectedFrames.TOP_FRAME,
    WebKit2.UserScriptInjectionTime.START,
    null,
    null,
  ),
);

const view = new WebKit2.WebView({ user_content_manager: content, is_ephemeral: true });
view.get_settings().allow_file_access_from_file_urls = true;
view.get_settings().hardware_acceleration_policy = WebKit2.HardwareAccelerationPolicy.NEVER;
view.connect('web-process-terminated', () => Gtk.main_quit());

const window = new Gtk.Window({ default_width: 1, default_height: 1 });
window.add(view);
window.show_all();

const input = new Gio.DataInputStream({ base_stream: new Gio.UnixInputStream({ fd: 0 }) });
function runNextLine() {
  input.read_line_async(GLib.PRIORITY_DEFAULT, null, (_, result) => {
    const [line] = input.read_line_finish_utf8(result);
    if (line === null) return Gtk.main_quit();
    view.evaluate_javascript(line, -1, null, null, null, null);
    runNextLine();
  });
}
runNextLine();

print(JSON.stringify({ type: 'loading' }));
view.load_uri(ARGV[0]);
Gtk.main();
