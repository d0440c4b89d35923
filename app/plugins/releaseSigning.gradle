// Signs releases with the business's own key. It is read when Gradle runs, so no password enters the generated project.
def settings = ['WDM_ANDROID_KEYSTORE', 'WDM_ANDROID_KEYSTORE_PASSWORD', 'WDM_ANDROID_KEY_ALIAS']
def missing = settings.findAll { !System.getenv(it) }

if (!missing) {
  def key = android.signingConfigs.create('release')
  key.storeFile = rootDir.parentFile.toPath().resolve(System.getenv('WDM_ANDROID_KEYSTORE')).toFile()
  key.storePassword = System.getenv('WDM_ANDROID_KEYSTORE_PASSWORD')
  key.keyAlias = System.getenv('WDM_ANDROID_KEY_ALIAS')
  key.keyPassword = System.getenv('WDM_ANDROID_KEY_PASSWORD') ?: key.storePassword
  android.buildTypes.release.signingConfig = key
}

gradle.taskGraph.whenReady { graph ->
  def packsRelease = ['packageRelease', 'packageReleaseBundle'].any { graph.hasTask(project.path + ':' + it) }
  if (packsRelease && missing) {
    throw new GradleException("A release needs your own signing key. Set ${missing.join(', ')}: see docs/phones.md.")
  }
}
