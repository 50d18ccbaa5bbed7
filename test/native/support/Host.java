import static java.nio.charset.StandardCharsets.UTF_8;

import app.quorate.pinnednetwork.PinnedNetwork;
import java.io.BufferedReader;
import java.io.IOException;
import java.io.InputStreamReader;
import java.net.URLDecoder;
import java.util.HashMap;
import java.util.Map;
import java.util.function.Consumer;
import java.util.stream.Collectors;

/**
 * Stands where the Kotlin glue does, on one thread as Expo's queue is. Each line of input is a
 * form-encoded call, and each line of output is [serial, answer] as JSON.
 */
public final class Host {
  public static void main(String[] arguments) throws IOException {
    PinnedNetwork network = new PinnedNetwork();
    BufferedReader input = new BufferedReader(new InputStreamReader(System.in, UTF_8));
    try {
      for (String line; (line = input.readLine()) != null; ) dispatch(network, form(line));
    } catch (RuntimeException error) {
      error.printStackTrace();
    }
    System.exit(0);
  }

  private static void dispatch(PinnedNetwork network, Map<String, String> call) throws IOException {
    int id = Integer.parseInt(call.get("id"));
    String url = call.get("url");
    String pin = call.get("pin");
    Map<String, String> headers = form(call.get("headers"));
    Consumer<Object> answer =
        value -> System.out.println("[" + call.get("serial") + "," + json(value) + "]");

    switch (call.get("name")) {
      case "request":
        int limit = Integer.parseInt(call.get("maxBytes"));
        network.request(id, url, call.get("method"), headers, call.get("body"), pin, limit, answer);
        break;
      case "received":
        answer.accept(network.received(id));
        break;
      case "open":
        network.open(id, url, headers, pin, answer);
        break;
      case "read":
        network.read(id, answer);
        break;
      case "send":
        network.send(id, call.get("base64"));
        break;
      default:
        network.cancel(id);
    }
  }

  private static Map<String, String> form(String text) throws IOException {
    Map<String, String> fields = new HashMap<>();
    for (String field : text.isEmpty() ? new String[0] : text.split("&")) {
      String[] pair = field.split("=", 2);
      fields.put(pair[0], URLDecoder.decode(pair[1], "UTF-8"));
    }
    return fields;
  }

  private static String json(Object value) {
    if (value instanceof Integer) return value.toString();
    if (value instanceof Map) {
      return ((Map<?, ?>) value)
          .entrySet().stream()
              .map(entry -> json(entry.getKey()) + ":" + json(entry.getValue()))
              .collect(Collectors.joining(",", "{", "}"));
    }
    StringBuilder text = new StringBuilder("\"");
    for (char each : ((String) value).toCharArray()) {
      if (each >= ' ' && each <= '~' && each != '"' && each != '\\') text.append(each);
      else text.append(String.format("\\u%04x", (int) each));
    }
    return text.append('"').toString();
  }
}
